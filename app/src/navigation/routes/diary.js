import { CheckInScreen } from "../../scenes/checkIn/CheckInScreen";
import { DayScreen } from "../../scenes/day/DayScreen";

export const diaryRoutes = [
  { name: "CheckIn", component: CheckInScreen },
  { name: "Day", component: DayScreen },
];
