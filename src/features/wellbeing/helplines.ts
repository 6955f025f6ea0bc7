export interface Helpline {
  name: string;
  number: string;
  acceptsText?: boolean;
}

export interface HelpContacts {
  emergencyNumbers: string[];
  helplines: Helpline[];
}

const CONTACTS_BY_COUNTRY: Record<string, HelpContacts> = {
  US: {
    emergencyNumbers: ['911'],
    helplines: [
      { name: 'the Lifeline', number: '988', acceptsText: true },
      { name: 'Childhelp', number: '1-800-422-4453' },
    ],
  },
  GB: { emergencyNumbers: ['999'], helplines: [{ name: 'Childline', number: '0800 1111' }] },
  AU: { emergencyNumbers: ['000'], helplines: [{ name: 'Kids Helpline', number: '1800 55 1800' }] },
  CA: {
    emergencyNumbers: ['911'],
    helplines: [{ name: 'Kids Help Phone', number: '1-800-668-6868' }],
  },
  IE: {
    emergencyNumbers: ['112', '999'],
    helplines: [{ name: 'Childline', number: '1800 66 66 66' }],
  },
  NZ: {
    emergencyNumbers: ['111'],
    helplines: [{ name: 'Need to Talk', number: '1737', acceptsText: true }],
  },
};

/** `country` is an ISO 3166-1 code. An unlisted country has no numbers. */
export function getHelpContacts(country: string): HelpContacts {
  return CONTACTS_BY_COUNTRY[country] ?? { emergencyNumbers: [], helplines: [] };
}
