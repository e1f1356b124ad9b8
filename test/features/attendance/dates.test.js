import fc from "fast-check";

import { addMonths, getMonth, listWeeks } from "@/features/attendance/lib/dates";
import { addDays } from "@/utils/dates";

test("the weeks of any month start on a Sunday and cover it with no spare week", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 240 }), (offset) => {
      const month = addMonths("2020-01", offset);
      const weeks = listWeeks(month);
      const dates = weeks.flat();

      expect(new Date(dates[0]).getUTCDay()).toBe(0);
      expect(dates).toEqual(dates.map((_, index) => addDays(dates[0], index)));
      expect(weeks[0]).toContain(`${month}-01`);
      expect(weeks.at(-1)).toContain(addDays(`${addMonths(month, 1)}-01`, -1));
      expect(getMonth(weeks.at(-1)[0])).toBe(month);
    }),
    { seed: 1, numRuns: 50 },
  );
});
