import { Tabs } from "expo-router";

import TabBar from "@/components/TabBar";

/** `tabs` is `[{ name, title, icon, badge? }]`; `name` is the route file and `icon` an Ionicon. */
export default function RoleTabs({ tabs }) {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, title, icon, badge }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIconName: icon, tabBarBadge: badge || undefined }}
        />
      ))}
    </Tabs>
  );
}
