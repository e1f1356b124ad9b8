import Avatar from "./Avatar";
import ListRow from "./ListRow";
import VerifiedMark from "./VerifiedMark";

export default function PersonRow({ name, verified = false, avatarSize, ...rowProps }) {
  return (
    <ListRow
      title={name}
      titleAccessory={verified ? <VerifiedMark /> : null}
      left={<Avatar name={name} size={avatarSize} />}
      {...rowProps}
    />
  );
}
