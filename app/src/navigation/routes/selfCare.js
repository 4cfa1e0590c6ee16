import { AssessmentScreen } from "../../scenes/assessments/AssessmentScreen";
import { AssessmentsScreen } from "../../scenes/assessments/AssessmentsScreen";
import { ResultScreen } from "../../scenes/assessments/ResultScreen";
import { GoalFormScreen } from "../../scenes/goals/GoalFormScreen";
import { GoalsScreen } from "../../scenes/goals/GoalsScreen";
import { ConcernsScreen } from "../../scenes/onboarding/ConcernsScreen";
import { ReframingScreen } from "../../scenes/reframing/ReframingScreen";
import { ThoughtRecordScreen } from "../../scenes/reframing/ThoughtRecordScreen";
import { ThoughtRecordsScreen } from "../../scenes/reframing/ThoughtRecordsScreen";

// A swipe on iOS would take dragging a slider for leaving, and would close a whole questionnaire rather than go back one question.
const NO_SWIPE = { gestureEnabled: false };

export const selfCareRoutes = [
  { name: "Concerns", component: ConcernsScreen },
  { name: "Assessments", component: AssessmentsScreen },
  { name: "Assessment", component: AssessmentScreen, options: NO_SWIPE },
  { name: "AssessmentResult", component: ResultScreen },
  { name: "Goals", component: GoalsScreen },
  { name: "GoalForm", component: GoalFormScreen },
  { name: "Reframing", component: ReframingScreen, options: NO_SWIPE },
  { name: "ThoughtRecords", component: ThoughtRecordsScreen },
  { name: "ThoughtRecord", component: ThoughtRecordScreen },
];
