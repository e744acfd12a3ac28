import { defineStrings } from './defineStrings';

export const insights = defineStrings({ en: {}, nl: {} });
