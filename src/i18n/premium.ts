import { defineStrings } from './defineStrings';

export const premium = defineStrings({ en: {}, nl: {} });
