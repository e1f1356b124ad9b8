/** Mounted once while a worker or a seeker is signed in; remounted for each user. */
export default function SessionEffects() {
  return null;
}
