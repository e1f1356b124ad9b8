import { Children, Fragment } from "react";

import Card from "./Card";
import Divider from "./Divider";

/** A card of rows with a divider between each pair. */
export default function ListGroup({ children, ...cardProps }) {
  return (
    <Card {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
