import { defineStrings } from './defineStrings';

export const scan = defineStrings({ en: {}, nl: {} });
