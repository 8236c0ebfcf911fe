/** An act is "unsure" until the app answers, which it never does when it is killed first. */
export function outcomeOf(promise, details, onAnswer = () => {}) {
  const act = { ...details, outcome: "unsure" };
  const answer = (outcome) => () => onAnswer(Object.assign(act, { outcome }));
  promise.then(answer("saved"), answer("refused"));
  return act;
}

export const isSaved = ({ outcome }) => outcome === "saved";
export const mayCount = ({ outcome }) => outcome !== "refused";
