import { defineStrings } from './defineStrings';

export const diary = defineStrings({ en: {}, nl: {} });
