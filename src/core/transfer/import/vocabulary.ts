/**
 * What column headings mean. A heading is read without case, accents, spaces or punctuation, so
 * these patterns have none. It has a role when it is one of the role's `words`, with nothing around
 * it but that role's `extras` and the words in `FILLER`. That is what keeps "Bank Account Name" from
 * being a name and "Email Status" from being an email, with no list of either.
 */

export const FILLER =
  '\\d|customers?|clients?|contacts?|person|lead|deal|primary|main|default|whatis|whats|your|the|of';

export const BILLING = 'billing|billto|bill|invoice|invoicing|mailing|postal|po|rechnungs';
export const SITE = 'service|site|job|property|shipping|shipto|ship|delivery|physical|sa|liefer';
const PLACE = 'business|work|office|company|home|private|personal|other';
const SPARE = 'alt|alternate|alternative|secondary|additional|best|preferred|direct';
const NUMBER = 'numbers?|nummer|numero|num|no|nr|de|s|value';

export const MOBILE = 'mobile?|mob|cell(?:ular)?|handy|portable|movil|celular|cellulare|mobiel|gsm';
const PHONE = '(?:tele)?phone|telefono?|telefone|telefoon|tel|ph|landline|festnetz|ddi|whatsapp';
const PHONE_EXTRAS = `${PHONE}|${NUMBER}|${PLACE}|${SPARE}|${BILLING}|day(?:time)?|evening`;

/** The parts of an address, in the order in which they are tried. */
export const ADDRESS_PARTS = {
  whole: 'formatted|fulladdress',
  number: '(?:house|street|building)(?:number|no)|hausn(?:umme)?r|huisnummer',
  country: 'country(?:region|code)?|land|pays|pais',
  code: '(?:post(?:al)?|zip)code|zip|eircode',
  /** Where these languages are spoken, the postcode comes before the town. */
  leadingCode: 'plz|postleitzahl|codepostal|codigopostal',
  town: 'city|town|suburb|locality|(?:wohn)?ort|stadt|ville|ciudad|citta|(?:woon)?plaats',
  region: 'state|provinc(?:e|ia|ie)|county|region',
  unit: 'apt|suite|unit|pobox|extended',
  street: `add?ress?e?|adres|addr|street|strasse|straat|rue|calle|direccion|indirizzo|anschrift|billto|shipto|location|site`,
};
const ADDRESS = Object.values(ADDRESS_PARTS).join('|');
const WORK = 'job|visit|appointment|booking|work|order|service';

interface Meaning {
  label: string;
  words: string;
  extras?: string;
  /** It draws on every column that has it, rather than on the best one. */
  many?: boolean;
  /** When no heading fits, one that merely contains this will do. */
  hint?: RegExp;
}

const meanings = {
  name: {
    label: 'Name',
    words:
      'names?|customer|client|lead|prospect|account|nom|naam|nombre|nome|kunden?|klant|cliente',
    extras: 'full|display|as|name|complet|completo|du|del|or|company|business|billing',
    hint: /name/,
  },
  firstName: {
    label: 'First name',
    words: '(?:first|given|fore)(?:names?)?|fname|vorname|prenom|voornaam',
    extras: 'billing',
  },
  lastName: {
    label: 'Last name',
    words:
      '(?:last|family)(?:name)?|surname|lname|nachname|familienname|nomdefamille|achternaam|apellidos?|cognome',
    extras: 'billing',
  },
  contact: {
    label: 'Contact person',
    words: 'contact|person|ansprechpartner|contactpersoon',
    extras: 'name',
  },
  company: {
    label: 'Company',
    words:
      'company|organi[sz]ation|org|business|firma?|unternehmen|societe|entreprise|empresa|azienda|bedrijfs?',
    extras: 'name|naam|associated|trading|billing',
    hint: /company|organi[sz]ation/,
  },
  phone: {
    label: 'Phone',
    words: `${PHONE}|contact(?:number|no)`,
    extras: PHONE_EXTRAS,
    many: true,
    hint: /phone|mobile|numberto/,
  },
  mobile: { label: 'Mobile', words: MOBILE, extras: PHONE_EXTRAS, many: true },
  email: {
    label: 'Email',
    words: 'e?mail|courriel|correo(?:electronico)?',
    extras: `add?ress?e?|addr|s|value|${PLACE}|${SPARE}|${BILLING}`,
    many: true,
    hint: /email/,
  },
  address: {
    label: 'Address',
    words: ADDRESS,
    extras: `${ADDRESS}|${BILLING}|${SITE}|${PLACE}|line|or|code`,
    many: true,
    hint: /^(?!.*(mail|web|ipadd)).*address/,
  },
  taxId: {
    label: 'Tax ID',
    words: '(?:tax|vat|gst|ust)(?:reg(?:istration)?)?(?:id|number|no|nr|idnr)|abn|ein|gstin',
  },
  notes: {
    label: 'Notes',
    words:
      'notes?|memo|comments?|remarks?|message|instructions|notiz(?:en)?|bemerkung(?:en)?|notas|opmerkingen',
    extras: `public|private|internal|special|additional|${WORK}`,
    many: true,
  },
  tags: { label: 'Tags', words: 'tags?|labels|categories|groupmembership', extras: WORK },
  archived: { label: 'Archived', words: 'archived', extras: 'is' },
  source: {
    label: 'Source',
    words: 'source|platform|referredby|howdidyouhear(?:aboutus)?|quelle',
    extras: 'original|referral|utm|traffic',
  },
  campaign: {
    label: 'Campaign',
    words: 'campaign|kampagne|campagne',
    extras: 'name|title|marketing|utm',
  },
  stage: { label: 'Stage', words: 'stage|status', extras: 'pipeline|sales|opportunity' },
  amount: {
    label: 'Amount',
    words:
      'value|amount|price|rate|budget|total|estimate|charge|fee|wert|betrag|preis|prix|montant|precio|valor|prijs',
    extras: `est|estimated?|expected|potential|quoted?|opportunity|project|total|unit|per|each|sales?|sell(?:ing)?|retail|list|item|${WORK}|usd|gbp|eur|aud|cad|nzd|(?:ex|in)(?:cl?)?(?:vat|gst|tax)`,
    hint: /value|amount|price|budget|cost/,
  },
  title: {
    label: 'Title',
    words: `title|subject|summary|task|project|(?:${WORK})(?:name|type)?|titel|auftrag`,
    extras: `name|${WORK}`,
  },
  item: {
    label: 'Item',
    words: 'item|product|service|name|title|part|artikel|bezeichnung',
    extras: 'name|or|service',
  },
  description: {
    label: 'Description',
    words: 'description|desc|details|beschreibung',
    extras: `sales?|item|product|${WORK}`,
  },
  status: { label: 'Status', words: 'status|stage', extras: WORK },
  date: {
    label: 'Date',
    words: 'date|day|when|scheduled?|starts?|from|datum|termin|fecha|nextvisit',
    extras: `scheduled?|start|booked|due|next|time|and|on|at|for|campaign|${WORK}`,
  },
  time: {
    label: 'Time',
    words: 'time|uhrzeit|heure|hora',
    extras: `scheduled?|start|arrival|${WORK}`,
  },
  minutes: { label: 'Length in minutes', words: 'minutes|mins?', extras: 'length|duration|in' },
  repeats: { label: 'Repeats', words: 'repeats?|recurrence|recurs|frequency', extras: WORK },
  until: { label: 'Repeats until', words: 'until', extras: 'repeats?' },
  endDate: {
    label: 'End date',
    words: 'ends?|to|until|finish|stop|ende',
    extras: 'date|on|campaign',
  },
  channel: {
    label: 'Channel',
    words: 'channel|medium|platform|source|type|kanal',
    extras: 'campaign|marketing',
  },
  tax: { label: 'Tax', words: 'tax(?:able|ed)?|vat|gst|mwst', extras: 'rate|sales?|percent' },
  includesTax: {
    label: 'Price includes tax',
    words: 'includestax|taxincluded|taxinclusive',
    extras: 'prices?',
  },
} satisfies Record<string, Meaning>;

/** What a column is used as. */
export type Role = keyof typeof meanings;
export const MEANINGS: Record<Role, Meaning> = meanings;

/** Rules out a heading that is only hinted at: it is about the thing, or about someone else's. */
export const BESIDE_THE_POINT =
  /id$|^is|type|label|status|owner|assist|manager|phonetic|nick|user|rep(name|$)|staff|employee|tech|product|property|file|bank|campaign|^ad(set)?name|form|opt|subscri|consent|marketing|enabled|verified|bounce|date|size|fax|middle|prefix|suffix|currency|deal|job|companyn|\dvalue/;
