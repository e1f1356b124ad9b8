import { useTranslation } from "react-i18next";

import ListGroup from "@/components/ListGroup";
import SwitchRow from "@/components/SwitchRow";

import useMutedCategories from "../hooks/useMutedCategories";
import { CATEGORIES, CATEGORY_APPEARANCES } from "../lib/categories";

export default function CategorySwitches() {
  const { t } = useTranslation();
  const { mutedCategories, setCategoryEnabled } = useMutedCategories();

  return (
    <ListGroup>
      {CATEGORIES.map((category) => (
        <SwitchRow
          key={category}
          {...CATEGORY_APPEARANCES[category]}
          title={t(`notifications.category.${category}`)}
          value={!mutedCategories.includes(category)}
          onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
        />
      ))}
    </ListGroup>
  );
}
