import { StyleSheet, View } from "react-native";

import Avatar from "./Avatar";
import ListRow from "./ListRow";
import VerifiedMark from "./VerifiedMark";

export default function PersonRow({ name, verified = false, avatarSize, ...rowProps }) {
  const avatar = (
    <View>
      <Avatar name={name} size={avatarSize} />
      {verified ? <VerifiedMark style={styles.verifiedMark} /> : null}
    </View>
  );
  return <ListRow title={name} left={avatar} {...rowProps} />;
}

const styles = StyleSheet.create({
  verifiedMark: { position: "absolute", right: -4, bottom: -3 },
});
