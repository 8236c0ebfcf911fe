// The circumstances that a question can state. Rulings combine them by name, so each says one thing.
import { anyOf } from "./patterns";

const RELATIVE =
  "(?:son|daughter|kid|child|children|wife|husband|partner|mum|dad|mother|father|parent|brother|sister|girlfriend|boyfriend|gf|bf|missus|hubby|spouse|friend|mate|grandson|granddaughter|niece|nephew|teenager|fiancee?|eldest|youngest)";
const EMPLOYER =
  "(?:(?<!\\b(?:for|at|to|from|of|i|in|after|before) (?:the |my )?)(?:work|school|hospital|office|clinic|store)|boss|employer|company|firm|agency|manager|department|payroll|they(?! pay\\w* (?:per|a)\\b))";
const ADVERB = "(?: (?:already|also|has|have|had|will|is|then|just|fully|partly|only|usually|later))*";
const UNDENIED =
  "(?<!\\b(?:not|never|no|didnt|dont|doesnt|wont|wouldnt|wasnt|werent|isnt|arent|havent|hasnt|without|nobody|nothing|none|refused|refuses)(?: \\w+){0,3} )";
const WORKPLACE =
  "(?:work|office|hospital|school|shift|depot|store|shop|job|workplace|station|site|clinic|city|cbd|warehouse|factory|restaurant|ward|yard)";
const ELSEWHERE =
  "(?:job|workplace|employer|site|campus|store|office|hospital|school|branch|clinic|location|depot|shop|facility)";
const KM = "(?:kms?|ks?|kays?|kilomet(?:re|er)s?)";

/** Who paid, and who it was for. */
const payer = {
  repaid: anyOf(
    `${UNDENIED}(?:reimburs\\w+|expensed|through expenses|(?:was|got|been|were) (?:fully )?repaid|(?:they|work|company) owns? (?:it|them)|petty cash|refunded (?:against|by (?:my |the )?(?:work|boss|employer|company))|repaid me|refunded me|(?:company|corporate|work) (?:credit )?card)`,
    `${UNDENIED}(?:paid|pays?|paying) (?:me|us|it)(?: \\w+){0,2} back|${UNDENIED}(?:was|got|get|been|being) paid back`,
    `${UNDENIED}(?:got|get|claimed) (?:it|the money|that|them)(?: all)? back (?:from|off|through)`,
    `${UNDENIED}${EMPLOYER}${ADVERB} (?:paid|pays|paying|covered|provided|supplied|issued|refunded|refunds|bought|repaid|repays|funded|chipped in|contributed|shouted|(?:gave|gives|sent|lent|loaned|handed|transferred|got) (?:me|us)(?! to))(?! (?:me )?(?:wages|salary|super|overtime|cash))`,
    `${UNDENIED}${EMPLOYER}${ADVERB} (?:covers?|suppl(?:y|ies)|provides?) (?:a|an|the|my|our|me|us|it|them|one|all|half|part|uniforms?|\\$?\\d+)`,
    `${UNDENIED}(?:provided|supplied|issued|paid(?: for)?|covered) by (?:my |the )?(?:work|boss|employer|company|school|hospital)`,
    `${UNDENIED}(?:got|get|getting) (?:the|my) money back`,
    "(?:work|company|employer) (?:issued|supplied|provided)|(?:its|is) (?:a|the) (?:company|work issued) (?:phone|laptop|one)|(?:learning|training|pd|development|education) budget",
  ),
  paidBack: anyOf("reimburs\\w+|back|repaid|refunded|expensed"),
  partly: anyOf(
    "half|part of|partly|partial\\w*|some of|the rest|remainder|remaining|difference|the gap|towards?|balance|my (?:share|part|portion)|the other \\$?\\d+",
  ),
  ownMoney: anyOf("(?:bought|paid|buy|pay)(?: \\w+){0,4} myself|(?:my )?own (?:pocket|money|expense)|extra ones?"),
  packaged: anyOf(`${UNDENIED}(?:salary (?:sacrific|packag)\\w+|novated|maxxia|smart ?salary|remserv|accesspay)`),
  allowance: anyOf(`${UNDENIED}allowances?|per diem|pays me \\S+(?: cents)? (?:a|per) ${KM}`),
  forRelative: anyOf(
    `(?:for|bought|buy|buying|got|gave) (?:my|our) (?:\\w+ ){0,3}${RELATIVE}s?(?! (?:and i|is|was|says?|reckons?))`,
    `(?:my|our) (?:${RELATIVE.replace("kid|", "")}s|wifes|kids (?:school|uni\\w*|laptops?|ipads?|books|textbooks|shoes|tutor\\w*|sport\\w*|phones?))(?! (?:name|card|account|and|are|say|reckon|all|at|told)\\b)`,
    `${RELATIVE}s?\\b.*\\b(?:(?:buy|bought|got|get) (?:him|her)|(?:claim|deduct|paid for|pay for) (?:his|her))`,
    `(?:my|our) ${RELATIVE}s? (?:needs?|uses?|came|comes|tagged|joined)`,
  ),
  given: anyOf(
    `${RELATIVE}s? (?:bought|got|gave|gifted) (?:me|it|them)|${RELATIVE}s? paid for`,
    "(?:was|were|as) an? (?:\\w+ )?(?:gift|present) (?:from|to me)|it was a (?:gift|present)|(?:i was|been) (?:given|gifted)|got (?:it|them) (?:for )?free|(?:was|were|are|theyre|its) free|hand me down",
  ),
  privateOnly: anyOf(
    "(?:only|just|purely|solely|entirely) (?:\\w+ ){0,3}(?:for|to) (?:personal|private|gaming|games|movies|netflix|fun|diy|watch\\w*|play\\w*|myself)",
    "(?:dont|never|not|wont|didnt) (?:really |ever |actually )?(?:use|used|using|need|wear) (?:it |them )?(?:for|at) work|not for work|nothing to do with (?:my )?(?:work|job)",
    "(?:for|on) (?:my |our |a |the )?(?:own )?(?:home )?(?:renos?|renovations?|hobby|diy|backyard)|personal use only|(?:all|100%) (?:personal|private)",
  ),
  /** Someone else has a hand in it, in words that no other cue reads. */
  thirdParty: anyOf(
    `(?:my|our) (?:\\d+ ?yo|${RELATIVE}s?)|(?<!my |for (?:the|a) )(?<!at an? )(?:boss|employer|manager|firm)`,
  ),
  denied: anyOf("not|never|no|didnt|dont|doesnt|wont|wasnt|isnt|makes?|made|requires?|told|asked|wants?|says?"),
  returned: anyOf(
    "(?:i|then|but|and|later) (?:returned|took) (?:it|them)(?: back| for|[.,?]|$| and)|(?:got|for) a (?:full )?refund|was refunded",
  ),
  contractor: anyOf(
    "sole trader|(?:sub)?contractor|subbie|freelanc\\w+|self employed|side (?:hustle|business|gig)|(?:an|my|on) abn|own business",
  ),
};

/** Where a trip went. */
const journey = {
  commute: anyOf(
    "commut\\w+|to and from|each way|i live|(?:way|trip|drive|driving|ride|uber|taxi|cab|train|bus|get|getting|back) home|home (?:to|and)|from (?:my )?(?:home|house|place) to",
    `(?<!\\b(?:able|have|need|used|going|related|want) )(?:to|into) (?:the |my |our )?(?:same |one |usual |regular |normal |own |main )?${WORKPLACE}`,
    `(?:at|near|outside) (?:the |my |our )?(?:same |usual |regular |normal |own |main )?${WORKPLACE}|staff (?:car ?park|parking)|(?:hospital|office|work|school) (?:car ?park|parking)`,
    "on call|call(?:ed)? (?:in|back|out)|(?:drive|driving|drove|go|going) (?:back )?in\\b(?! my)|every (?:morning|shift)|(?:back )?to my (?:place|house)|get(?:ting)? there|(?:come|coming|trip|head|heading) in\\b|public transport|same (?:site|hospital|school|office|place)|(?:\\d+|an?) ?(?:km|kms|mins?|minutes|hours?) (?:away|up the|down the|from (?:work|home|my|the))|from my (?:place|house)|to (?:the )?(?:job ?)?site|opal|myki|go card|parent teacher",
  ),
  workTrip: anyOf(
    "between (?!(?:my )?(?:home|house|work and home))|clients?|customers?|patients?|home visits?|inspections?|open homes?|suppliers?|deliver\\w+|errands?",
    `(?:another|other|second|2nd|different|next|night|two|2) (?:\\w+ )?${ELSEWHERE}s?|(?:site|job|store|school) to (?:site|job|store|school|another)`,
    "meetings?|conference|training|course|seminar|excursion|work trips?|business trips?|during (?:the|my) (?:work ?)?(?:day|shift)|mid shift|(?:pick|picking) up (?:supplies|materials|stock|parts)",
  ),
  fromHome: anyOf("from (?:my )?(?:home|house|place)|home to"),
  secondJob: anyOf("(?:second|2nd|other|weekend|casual|night) job"),
  onTheWay: anyOf("on (?:the|my) way (?:to work|in|home)"),
  bulky: anyOf(
    "bulky|heavy|(?:carry|carrying|cart|carting|lug|lugging|haul\\w*|transport\\w*|take|bring) (?:\\S+ ){0,4}(?:tools|gear|equipment|ladders?|toolbox)",
  ),
  lightLoad: anyOf(
    "(?:carry|carrying|take|taking|bring|bringing|lug) (?:\\w+ ){0,3}(?:laptop|marking|books|paperwork|uniform|files)",
  ),
  secureStorage: anyOf(
    `${UNDENIED}(?<!nowhere (?:\\w+ ){0,3})(?:lock ?up|lockers?|locked (?:container|shed|room)|lockable|secure (?:storage|container|shed|spot|place))|could leave them|(?:stay|kept|live|left) (?:in|at|on) (?:the )?(?:site|shed|work|yard)|(?:can|could) lock|locked (?:up )?(?:on|at) (?:the )?(?:site|work)|(?:prefer|choose|rather) (?:to )?tak\\w+`,
  ),
  onFoot: anyOf("(?:walk|walking|ride|riding|cycle|cycling|getting) to work|my commute"),
  oneSite: anyOf(
    "(?:one|1|same|a single) (?:\\w+ )?(?:school|site|hospital|store|place|office) (?:per|a|each|all|every) day",
  ),
  motorcycle: anyOf(
    "motor ?(?:bike|cycle)|scooter|(?:over|more than|carries) (?:a|one|1) tonne|1\\.\\d ?(?:t|tonnes?)|(?:one|1|two|2) tonner?",
  ),
  shiftingSites: anyOf("itinerant|no fixed|(?:different|several|multiple|\\d) (?:job )?sites (?:a|each|every|per) day"),
  overnight: anyOf(
    `${UNDENIED}(?:overnight|(?:sleep|sleeping|slept|stay|stayed|staying) (?:away|over|(?:in|at) (?:an? |the |my )?(?:hotel|motel|airbnb|truck|cab))|nights? (?:away|in|on the road)|away (?:from home|for work|for \\w+ (?:nights|days))|interstate|long haul)`,
  ),
  holiday: anyOf("holidays?|vacation|sightseeing"),
};

/** Facts about the thing, or the job. */
const purpose = {
  forWork: anyOf(
    "(?:for|at|on) (?:my |the )?(?:work|job|site|shift|class|classroom|students)|work (?:use|calls|only)|for working|wfh|work(?:ing)? from home",
  ),
  plain: anyOf(
    "plain|ordinary|normal|regular|everyday|no logo|without (?:a |the )?logo|unbranded|(?:doesnt|dont) have (?:a |the |any )?logo",
  ),
  logo: anyOf(`${UNDENIED}(?:logos?|embroidered|company name)`),
  protective: anyOf(`${UNDENIED}(?:non ?slip|steel ?(?:caps?|capped|toe)|hi ?vis|safety|protective|anti glare)`),
  outdoors: anyOf(`${UNDENIED}(?:outdoors?|outside|in the sun|yard duty|playground)`),
  indoors: anyOf(
    "indoors?|inside|desk job|(?:drive|driving|walk) to (?:the office|work)|(?:in|at) (?:an|the) office|walk to work",
  ),
  first: anyOf(
    "(?:very first|first|initial)(?! (?:aid|year|time (?:doing|lodg\\w+|claim\\w+)))|before (?:i|anyone) (?:\\w+ ){0,2}(?:start\\w*|hire\\w*)|to (?:get|land|start) (?:a|the|my) (?:new )?job|pre employment|get hired|so i can (?:apply|get (?:a|the) job|start)|just graduated|new grad",
  ),
  renewal: anyOf("renew\\w*|annual|yearly|refresher"),
  newCareer: anyOf(
    "career (?:change|switch)|(?:chang\\w+|switch\\w*|swap\\w*) (?:careers?|jobs?|fields?|industr\\w+)|(?:new|different|another|second) (?:career|field|industry|profession)|(?:new|different) job|(?:a|my) dream|retrain\\w*",
    "(?:become|to be|qualify as|work as) an?(?! (?:better|more))\\b(?<!i work as an?)|(?:get|move|break|moving|switch|transition\\w*|pivot) (?:into|out of)|(?:get|land|find) a job|unrelated|not related|for fun|hobby|(?:leave|quit) (?:my job|\\w+ing)|own business|unemployed|(?:im|am|while|was) between jobs|get hired|apply(?:ing)? for|(?:wanna|want to|plan to|hoping to) (?:open|start|be|become|work (?:in|as))|on the side|want(?:ed)? (?:out|to (?:leave|quit|move|switch|change|become|be an?))|over (?:it|teaching|nursing)|sick of|so i can (?:leave|become|move|switch|start)",
  ),
  currentJob: anyOf("(?:current|my) (?:job|role)|promotion|pay ?rise|upskill\\w*|cpd"),
  feeHelp: anyOf("fee help|full fee"),
  repayment: anyOf("repay\\w*|(?:pay|paying|paid) (?:\\S+ ){0,2}(?:off|down|back)|debt|indexation"),
  throughSuper: anyOf(`${UNDENIED}(?<!outside (?:of )?)(?:through|thru|via|inside|in|from|out of) (?:my )?super`),
  lifeCover: anyOf("(?:life|trauma|tpd|funeral|pet|travel) (?:insurance|cover|policy)"),
  incomeCover: anyOf("income protection|salary continuance"),
  specialPermit: anyOf("heavy (?:vehicle|rigid|combination)|dangerous goods|forklift|(?:hr|hc|mc|truck) licen[cs]e"),
  writtenOff: anyOf("(?:fully|already) (?:written (?:it )?off|depreciated|claimed (?:it|them))"),
  relocating: anyOf(
    "(?:mov(?:e|ed|ing)|relocat\\w+) (?:\\w+ ){0,4}for (?:a |my |the )?(?:new )?(?:job|role|work|position|posting)",
  ),
  commission: anyOf(`${UNDENIED}commission`),
  classroom: anyOf("class|classroom|students?|pupils"),
  overtime: anyOf("overtime"),
  rosterOnly: anyOf("(?:check|checking|see|get|getting|accept|offered) (?:my |the )?(?:rosters?|shifts|payslips?)"),
  inKind: anyOf(
    "(?:donat\\w+|gave|give) (?:\\w+ ){0,4}(?:clothes|goods|furniture|toys|books|time|blood)|donated (?:my |some |an? )?old|(?:clothes|goods|furniture|toys) (?:\\w+ ){0,2}(?:donated|gave)",
  ),
  toPerson: anyOf(
    `homeless (?:man|guy|person|woman)|busker|(?:to|for) (?:a|my) (?:\\w+ )?(?:${RELATIVE}|neighbour|colleague)|(?:giv\\w+|gave) (?:him|her|my ${RELATIVE})`,
  ),
  gotSomething: anyOf("(?:bought|buy|buying|purchased|won|to enter|entry fee|tickets?)"),
  agency: anyOf("agency (?:fees?|commission)"),
  bucket: anyOf("bucket|tin|door ?knock\\w*"),
  pending: anyOf(
    "havent (?:bought|paid)|didnt (?:actually |really )?(?:spend|buy|pay)|even if i (?:didnt|dont) (?:spend|drive)|(?:my )?own (?:labour|time(?! off))(?<=(?:claim|for) (?:my )?own \\w+)|make (?:it|some|them) up|without (?:actually )?(?:spending|washing|driving|buying|paying)",
  ),
};

/** The way of claiming, and the point of the rules that is raised. */
const point = {
  kmRate: anyOf(
    `(?:cents?|c) ?(?:per|a|/) ?${KM}|cpk|(?:${KM}|mileage|car) (?:rate|method)|per ${KM}|(?:91|88|85) ?c(?:ents)?`,
  ),
  homeRate: anyOf(
    "(?:fixed|hourly|flat|wfh|home|set) rate|(?:fixed|hourly|rate) method|(?:70|67) ?c(?:ents?)?|(?:cents?|c|rate) (?:per|an|a) hour|per hour",
  ),
  runningCost: anyOf(
    "telstra|optus|vodafone|internet|nbn|wi ?fi|broadband|phone|mobile|electricity|power|gas|heating|cooling|air ?con\\w*|stationery|ink|toner|paper|pens?",
  ),
  covering: anyOf("covers?|covered|includes?|included"),
  automatic: anyOf("automatic\\w*|everyone|no questions|just (?:claim|put)"),
  mayI: anyOf("(?:can|could|do|will) (?:i|you|we)(?: \\w+)? (?:claim|get|use|take|have)|eligible|qualify|entitled"),
  cash: anyOf("cash|refund|payment|paid to me|in my (?:pocket|account)"),
  ownReturn: anyOf("(?:lodge|do|file|submit) (?:my own|it myself|(?:my )?(?:tax|return|tax return) myself)"),
  atoInterest: anyOf("interest (?:\\w+ ){0,3}ato|ato interest|general interest charge|gic"),
  taxPaid: anyOf("(?:my|the|a) tax (?:bill|debt)|payg"),
  otherName: anyOf("(?:in|under|has) (?:my |someone )(?:\\w+s|elses) name"),
  sold: anyOf("sell|sold|selling|traded? in|dispos\\w+"),
  agent: anyOf(
    "(?:use|using|with|through|via|have|go to|see) (?:an? |my )?(?:registered )?(?:tax agent|agent|accountant)",
  ),
  declaring: anyOf("declare|report|income|include"),
  actualCost: anyOf("actual (?:costs?|expenses?|method)"),
  atHome: anyOf(
    "wfh|(?:work\\w*|hours|hrs|days?) (?:\\S+ ){0,4}(?:from|at) home|home (?:office|hours)|at home (?:\\w+ )?\\d+ ?(?:hours|hrs)|remote(?:ly)?",
  ),
  distance: anyOf(`\\d* ?(?:kms?|kays|kilomet(?:re|er)s?)|mileage`),
  logbook: anyOf(`${UNDENIED}log ?books?`),
  anyLogbook: anyOf("log ?books?"),
  mixedLoad: anyOf(
    `${UNDENIED}(?:mix\\w*|(?:in |together )?with (?:my |the |all )?(?:other|normal|regular|everyday|rest|family|personal|everything)|(?:normal|other|regular|everyday) (?:clothes|stuff|washing) in)`,
  ),
  atOnce: anyOf(
    "straight (?:away|up|off)|outright|immediate\\w*|instant\\w*|(?:in )?one (?:go|hit|year)|at once|in full|up ?front|(?:whole|full|entire) (?:lot|amount|cost|price|thing|bill|\\$?\\d+)|all of it|all (?:in )?this year|it all|the lot",
  ),
  wholeBill: anyOf("(?:whole|full|entire|all of my|all my|100% of)(?: \\w+){0,3} (?:bill|plan)"),
  asSet: anyOf("(?:a|the|of) set|set of|identical|matching|piece by piece|(?:piece|one) at a time"),
  both: anyOf("both|as well|on top|too|also|together|combine|plus|extra"),
  switching: anyOf("switch\\w*|swap\\w*|chang\\w+"),
  receipts: anyOf("receipts?|dockets?|proof|evidence|records?|invoices?|paperwork"),
  withoutReceipt: anyOf(
    "(?:without|no|dont have|havent got|didnt (?:keep|get)|never (?:kept|got))(?: \\w+){0,2} (?:receipts?|dockets?|proof|evidence|records?)",
  ),
  lost: anyOf(
    "(?:lost|lose|misplaced|cant find|threw (?:out|away))(?: \\w+){0,4} (?:receipts?|dockets?)|receipts? (?:has |have |is |are )?(?:faded|lost|gone)",
  ),
  statement: anyOf("(?:bank|card) (?:statements?|records?|transactions?)|eftpos slip"),
  copy: anyOf(
    "photos?|pics?|pictures?|scan(?:s|ned)?|screenshots?|digital|electronic|emailed|originals?|paper (?:receipts?|cop\\w+|ones?)|hard cop\\w+",
  ),
  estimate: anyOf(
    "estimat\\w+|guess\\w*|guesstimate|ballpark|(?:4|four) weeks?|average|didnt (?:keep|track|record|log)",
  ),
  diary: anyOf("diary|log|track|timesheets?|record"),
  room: anyOf(
    "(?:separate|dedicated|spare|own|a|an) (?:home )?(?:room|office|study|space)|kitchen (?:table|bench)|couch|dining table",
  ),
  threeHundred: anyOf("(?<!,)300"),
  standard: anyOf(
    "(?:standard|automatic|instant|flat) (?:\\S+ ){0,2}deduction|1,?000 (?:\\w+ )?(?:deduction|thing|rule|standard)|(?:new|automatic|flat) \\$?1,?000",
  ),
  worthIt: anyOf("worth (?:it|claiming|keeping)|bother\\w*|any point"),
  earlierYear: anyOf("last (?:financial |tax )?years?|(?:\\w+) years? ago|previous years?|earlier years?|old receipt"),
  thisReturn: anyOf(
    "(?:in|on|to|into) this years?|this years (?:return|tax)|(?:claim|put|add|include) (?:it|them|that) (?:in )?(?:this year|now)|carry (?:it )?(?:over|forward)",
  ),
  secondHand: anyOf("second ?hand|gumtree|marketplace|refurbished"),
  paidLater: anyOf("afterpay|zip ?pay|credit card|on finance|instal?lments|paid (?:in )?cash"),
  duration: anyOf("how (?:long|many (?:years|weeks)|far back)|length|when can i"),
  lasting: anyOf("valid|lasts?|good for|expire\\w*|how often|every year|each year|new one|redo"),
  keeping: anyOf("keep\\w*|hold|hang|retain|store|throw|chuck|bin|toss|shred|rid"),
  most: anyOf("max\\w*|most|limit|cap|capped|up to|how many"),
  least: anyOf("min|minimum|smallest|at least"),
  rate: anyOf("rates?|how much|percent\\w*|cents|what do i get"),
  when: anyOf("when|whens|deadline|due|cut ?off|last day|what date"),
  earliest: anyOf("earliest|early|soonest|start|open\\w*|when can i"),
  lodging: anyOf("lodg\\w+|submit|file|tax return|tax time|my (?:return|tax)|deadline"),
  meaning: anyOf(
    "mean|means|stand for|what(?:s| is| are) (?:an? |the )?\\S+(?: \\S+)?[?.]*$|explain|how (?:does|do) .* work|difference",
  ),
  whatToClaim: anyOf(
    "(?:what|anything)(?: (?:else|things?|stuff|deductions?|expenses?|sort of \\w+|kinds? of \\w+))? (?:can|could|should|do|am|are|i|might)(?: \\w+){0,5} (?:claim\\w*|deduct|write off|forget|miss\\w*)",
    "(?:deductions?|claims?) for (?:an? )?\\w+[?.]*$|(?:common|typical|usual|missed|overlooked) deductions?|tax tips?|maximi[sz]e|bigger refund|am i missing",
  ),
  taxFree: anyOf(
    "tax free (?:threshold|amount|limit)|earn (?:\\w+ ){0,4}(?:before|without) (?:\\w+ ){0,4}tax\\w*|start paying tax",
  ),
  brackets: anyOf(
    "tax (?:rates?|brackets?|(?<=\\d\\d% )(?:threshold|rate)|scales?)|marginal|brackets?|top rate|rate am i taxed|rate do i pay",
  ),
  incomeTax: anyOf(
    "(?:much|what) (?:income )?tax|tax (?:on|payable|bill)|take home|tax(?=\\?$)|(?:do|will|would) i (?:have to )?pay (?:any )?tax|after tax",
  ),
  saving: anyOf(
    "sav(?:e|es|ing)|get (?:\\S+ ){0,3}back|back on|dollar for dollar|ato (?:send|give|pay|refund)s? me|worth to me|reduce my tax|in my pocket",
  ),
  deduction: anyOf("deductions?|claim\\w*"),
  medicare: anyOf("medicare"),
  offset: anyOf("lito|low income (?:tax )?offset"),
  travels: anyOf("driv\\w+|drove|trips?|travel\\w*|rid(?:e|ing)|fares?|ks|kms?|commut\\w+|car|ute"),
  carCost: anyOf("repairs?|servic\\w+|tyres?|rego|insurance|fuel|petrol|diesel|depreciation"),
  travelDiary: anyOf("travel diary"),
  fare: anyOf("taxis?|cabs?|ubers?|didi|rideshare|trains?|bus|buses|trams?|ferry|fares?"),
  needing: anyOf("needs?|keep|required"),
  vehicle: anyOf("cars?|utes?|vehicles?"),
  carLimit: anyOf("(?:car|vehicle) (?:cost |depreciation )?limit"),
  yearDates: anyOf(
    "(?:financial|tax|income) year (?:\\w+ )?(?:start|end|run|begin|finish)\\w*|(?:start|end) of (?:the )?(?:financial|tax) year|eofy|(?:when|what) is the (?:financial|tax) year",
  ),
  primeCost: anyOf("prime cost|straight line"),
  inApp: anyOf(
    "(?:this|the|your) app|in here|how (?:do|can) i (?:add|log|enter|record|upload|import|forward|export|scan|accept|delete|review|compare|track|send|download)|where (?:do|can) i (?:add|log|enter|record|see|find|compare)",
  ),
};

/** Matters that the guide has no rules for, though their words overlap with its own. */
const outside = anyOf(
  "capital gains?|cgt|crypto\\w*|bitcoin|shares(?! of)|etfs?|dividends?|franking|negative\\w* gear\\w*|(?:rental|investment) (?:propert\\w+|units?|house|apartment|income|loan)|tenants?|landlord|my rental",
  "stamp duty|land tax|payroll tax|company tax|fringe benefits?|fbt|family trust|smsf|inherit\\w+|(?:her|his|their) will|deceased|redundancy|lump sum|bankrupt\\w*|bas\\b",
  "centrelink|jobseeker|youth allowance|austudy|pension|family tax benefit|subsidy|child support|parental leave|annual leave|sick leave|long service|minimum wage|penalty rates?",
  "levy surcharge|mls|rebate|(?:zone|spouse|seniors?) (?:tax )?offset|non resident|residency|working holiday|backpacker|visa holder|tourist refund|gst back|regist\\w+ for gst|turnover",
  "(?:sell|selling|sold) (?:the|my|our) (?:house|home|unit|apartment|property)|(?:tax|rate|rates|taxed) in (?:the )?(?:nz|new zealand|uk|usa?|america|canada|india)|taxable\\?|(?:is|are) (?:\\w+ ){1,4}(?:taxable|taxed)(?! income)|super guarantee|(?:access|withdraw\\w*) (?:my )?super|payment plan|(?:what|which) \\w+ should i (?:get|buy)|foreign income|pay tax on (?!\\$?\\d|it|that)\\w+|as a host|repayment threshold|div(?:ision)? ?293|(?:pay|charge|collect) gst|how (?:do|can) i salary|(?:get|apply for|cancel) an abn|instant asset|winnings|split(?:ting)? (?:my |our )?income",
  "which \\w+ should i (?:buy|get)|best \\w+ (?:to buy|for|in)|recommend",
);

/** A follow-up that states one of a group replaces what was said of that group before. */
export const CIRCUMSTANCES = { payer, journey, purpose };

export const CUES: Record<string, RegExp> = { ...payer, ...journey, ...purpose, ...point, outside };

export const cuesIn = (text: string) => Object.keys(CUES).filter((name) => CUES[name]?.test(text));
