export default function describeWork(thread, t) {
  return `${t(`common.skill.${thread.role}`)} · ${thread.siteName}`;
}
