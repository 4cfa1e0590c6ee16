import { PLAN_DAYS } from "@wellness/core";
import { OPERATOR } from "./operator";

export const TERMS = {
  title: "Terms",
  summary: "This is a self-help app for adults. It isn't medical care. Much of it is free, and you can cancel Premium or leave whenever you like.",
  sections: [
    {
      title: "Who you're agreeing with",
      paragraphs: [
        `The service is run by ${OPERATOR.name}, ${OPERATOR.address}.`,
        "You must be 18 or over. Your account is for you alone, so keep your password and your e-mail safe.",
      ],
    },
    {
      title: "What the app is, and isn't",
      paragraphs: [
        "It offers self-help tools and a place to keep track of how you feel. Scores and patterns describe what you entered. They aren't a diagnosis, and don't replace a doctor or a therapist.",
        "Nobody watches your entries, and the app can't respond to an emergency. If you might be in danger, call your emergency number, or tap Get help for a crisis line.",
      ],
    },
    {
      title: "Subscriptions",
      paragraphs: [
        "You pay through the App Store or Google Play, at the price shown before you confirm. The subscription renews each month or year unless you cancel in that store at least 24 hours before it is due. The store tells you of any price rise first.",
        "If you cancel, Premium lasts to the end of the time you've paid for. The store handles refunds, and a refund ends Premium.",
        "A subscription belongs to one account, and works on all its devices. Deleting your account or the app doesn't cancel it: do that in the store.",
      ],
    },
    {
      title: "Premium through a health plan",
      paragraphs: [
        `Some U.S. plans cover Premium. Check only your own cover. We ask your plan again about every ${PLAN_DAYS.term} days, and tell you in the app before Premium ends.`,
        "Whether therapy is in network is shown as a guide. Ask your plan what it will pay before you book.",
      ],
    },
    {
      title: "What you write",
      paragraphs: [
        "It's yours. You let us store it so that the app works, and show your community posts to other members. When Premium ends, you can still read, change and export everything you wrote.",
      ],
    },
    {
      title: "The community",
      paragraphs: [
        "Be kind. Don't post abuse, hate, sexual content, spam, anyone's contact details, or anything that encourages harm. Other members are peers, not professionals.",
        "You can report a post or block its author. Moderators can hide content and suspend a pseudonym. If you think they got it wrong, write to us.",
      ],
    },
    {
      title: "Changes and endings",
      paragraphs: [
        "You can leave at any time with Delete my data, in Profile. We work to keep the service running, but can't promise that it always will be. We'll tell you before an important change to these terms, or if the service is closing.",
        `These terms are under ${OPERATOR.law}. They don't take away any right that consumer law gives you.`,
      ],
    },
  ],
};
