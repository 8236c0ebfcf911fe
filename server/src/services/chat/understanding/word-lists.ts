// The small words that give a question its shape.
import { wordsOf } from "../../tax-data/words";

export const wordSet = (text: string) => new Set(wordsOf(text));

export const STOP_WORDS = wordSet(`
  a about also am an any are as at be been but by can could did do does for from get got had has have hey hi i if im in
  is it its ive just me my of on or our please should so some still that the their them there they this to u was we were
  what whats will with would you your claim claimable deductible deduct tax how when which who why where mean explain
  tell work exactly actually really`);

export const CLAIM_VERBS = wordSet("claim claiming deduct depreciate write put add");
export const CLAIM_ADJECTIVES = wordSet("deductible claimable deduction");
export const BUYING_VERBS = wordSet("bought buy buying paid pay paying spent spend got purchased joined doing did");

/** These end a phrase. */
export const LINKS = wordSet(`
  for to at in on from with because since cause so while when if as that which after during but i im is are`);

/** These open a phrase that only sets the scene. */
export const SETTINGS = wordSet("at in with because since cause while after during as im");

/** Things that shops sell, but that mean something else in a question about tax. */
export const TAX_TALK = wordSet(`
  bit deduction label tax return box form card record file number code rate top cap app method interest service`);

export const SMALL_TALK = wordSet(`
  while after mostly long like around about roughly ok okay need needed use used using job only every each few couple
  more out buck dollar grand last next ago sure surely guess think reckon pretty lol tbh thanks yes no dont didnt cant
  doesnt january february march april may june july august september october november december`);

/** These stand for something that is named elsewhere in the question, or for nothing. */
export const STAND_INS = wordSet(`
  it that this them em those these one any anything some something someone somebody guy bloke all both either her his
  myself own bit part slice portion share half rest lot heaps loads bunch gap extra increase difference percentage cost
  fee expense amount price money bill premium repayment payment purchase trip value way first second thing stuff time day week month year new
  full whole entire much back off over up top straight away outright instantly still too well also now then again yeah
  right nah nope anyway tho though least legit really or not`);

export const contentWords = (text: string) =>
  wordsOf(text).filter((word) => !STOP_WORDS.has(word) && !/^\d/.test(word));

export const isOnlyGrammar = (word: string) =>
  [STAND_INS, CLAIM_VERBS, CLAIM_ADJECTIVES, BUYING_VERBS].some((set) => set.has(word));
