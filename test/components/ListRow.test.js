import { render, screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import Column from "@/components/Column";
import ListRow from "@/components/ListRow";

test.each([
  ["beside the title at the normal font scale", "Supervisor", 320, 1, false],
  ["under the title when a large font leaves too little width", "Supervisor", 320, 1.3, true],
  ["under a long word on a small phone", "Venkatanarasimha", 320, 1, true],
  ["beside a long word on a wider phone", "Venkatanarasimha", 390, 1, false],
])("the amount is %s", (_name, title, width, fontScale, isUnderTitle) => {
  Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });
  render(<ListRow title={title} amount={{ paise: 95_000 }} />);

  const [titleColumn] = screen.UNSAFE_getAllByType(Column);

  expect(screen.getByText("₹950")).toBeOnTheScreen();
  expect(within(titleColumn).queryByText("₹950") !== null).toBe(isUnderTitle);
});
