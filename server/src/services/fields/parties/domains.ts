import { parse } from "tldts";
import words from "../../../../data/reading/parties.json";
import { SELLER_BY_DOMAIN } from "./large-sellers";

export interface Domain {
  /** As registered, such as "example.com.au". */
  name: string;
  /** The part that its owner chose, such as "example". */
  label: string;
  suffix: string;
}

const HOST = /(?<![a-z\d.-])(?:[a-z\d-]+\.)+[a-z]{2,}(?![a-z\d@-])/gi;
const USUAL_SUFFIX = /^(?:com|net|org|gov|edu|asn|io)\b|^co\./;
const THIRD_PARTIES = new Set(words.thirdPartyDomains.split(", "));

/** The web and mail domains in a text, without those of mail hosts, tills, payment services and regulators. */
export function domainsIn(text: string): Domain[] {
  if (!text.includes(".")) return [];
  return [...text.matchAll(HOST)].flatMap(({ 0: host, index }) => {
    // A state's agencies share its domain.
    const agency = host.toLowerCase().replace(/^www\./, "");
    if (agency.endsWith(".gov.au") && SELLER_BY_DOMAIN.has(agency)) {
      return { name: agency, label: agency.split(".")[0]!, suffix: "gov.au" };
    }
    const { domain: name, domainWithoutSuffix: label, publicSuffix: suffix } = parse(host.toLowerCase());
    if (!name || !label || !suffix || label === "www" || THIRD_PARTIES.has(label)) return [];
    // Many abbreviations look like a domain: "Co.No", "Ave.NE".
    const isAnnounced = /^www\./i.test(host) || /(?:\w@|\/\/)$/.test(text.slice(0, index));
    return isAnnounced || USUAL_SUFFIX.test(suffix) ? { name, label, suffix } : [];
  });
}

export const withoutDomains = (text: string) => (domainsIn(text).length > 0 ? text.replace(HOST, "") : text);
