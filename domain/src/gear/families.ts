import { searchKey } from '../basics';

// The order settles mixed names: "Camera support" is grip, and "Camera lenses" are lenses.
const familyWords = {
  lens: /\blens|\bglass|\boptic|\bfilter|\bprimes?\b/,
  grip: /\bgrip|\bsupport|\btripod|\bstands?\b|\bgimbal|\brig|\bdoll(y|ies)/,
  power: /\bpower|\bbatter|\bcharger|\bdistro/,
  media: /\bmedia|\bcards?\b|\bstorage|\bdrives?\b/,
  cable: /\bcabl/,
  monitor: /\bmonitor|\bdisplay|\bscreen|\bproject/,
  drone: /\bdrone|\baerial/,
  comms: /\bcomms?\b|\bradio|\bwalkie|\bintercom/,
  sound: /\bsound|\baudio|\bmic(s|rophones?)?\b|\bspeaker/,
  light: /\blight|\blamp|\bleds?\b|\belectric/,
  camera: /\bcam(s|eras?|corders?)?\b|\bvideo/,
};

export type GearFamily = keyof typeof familyWords;

const families = Object.keys(familyWords) as GearFamily[];

/** What kind of gear a category holds, judged by its name. */
export function familyOf(category: string): GearFamily | undefined {
  const name = searchKey(category);
  return families.find(family => familyWords[family].test(name));
}

/** The first of a team's own categories that means the same as the suggested one, or else that one. */
export function fittingCategory(
  suggested: string,
  own: readonly string[],
): string {
  const family = familyOf(suggested);
  return (family && own.find(name => familyOf(name) === family)) ?? suggested;
}
