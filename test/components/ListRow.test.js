import { render, screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import Column from "@/components/Column";
import ListRow from "@/components/ListRow";

test.each([
  ["beside the title at the normal font scale", 1, false],
  ["under the title when a large font leaves too little width", 1.3, true],
])("the amount is %s", (_name, fontScale, isUnderTitle) => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
  render(<ListRow title="Supervisor" amount={{ paise: 95_000 }} />);

  const [titleColumn] = screen.UNSAFE_getAllByType(Column);

  expect(screen.getByText("₹950")).toBeOnTheScreen();
  expect(within(titleColumn).queryByText("₹950") !== null).toBe(isUnderTitle);
});
