import { DeleteDataScreen } from "../../scenes/profile/DeleteDataScreen";

export const deletionRoutes = [{ name: "DeleteData", component: DeleteDataScreen }];
