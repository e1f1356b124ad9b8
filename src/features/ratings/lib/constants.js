export const STAR_VALUES = [1, 2, 3, 4, 5];
export const MAX_CREW_SIZE = 200;
export const RATING_TOPICS = ["ratings", "bookings", "workers", "seekers"];
