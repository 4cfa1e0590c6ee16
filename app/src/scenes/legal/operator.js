/** Whoever runs the service fills these in, and has both pages checked against the law that applies, before a release. */
export const OPERATOR = {
  name: "[the operator's name]",
  address: "[the operator's postal address]",
  hosting: "[the hosting provider and its country]",
  mailProvider: "[the mail provider]",
  law: "[the governing law]",
};
