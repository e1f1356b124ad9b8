export { default as BookingList } from "./components/BookingList";
export { default as BookingScreen } from "./components/BookingScreen";
export { default as BookingView } from "./components/BookingView";
export { default as TodayCard } from "./components/TodayCard";
export { default as UpcomingBookings } from "./components/UpcomingBookings";
