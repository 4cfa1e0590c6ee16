import { callAsOperator } from "../../operatorClient.js";

const changeRole = (granted) => async (email, role) => {
  await callAsOperator("POST", "/operator/roles", { email, role, granted });
  console.log(`${email} is ${granted ? "now" : "no longer"} a ${role}.`);
};

export function addCommunityCommands(program) {
  const role = program.command("role").description("choose who moderates the community");
  role.command("grant <email> <role>").description('give an account a role; the only one is "moderator"').action(changeRole(true));
  role.command("revoke <email> <role>").description("take a role away").action(changeRole(false));
}
