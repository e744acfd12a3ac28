/** Dutch is typed against English, so a missing or extra translation fails to compile. */
export function defineStrings<Strings>(strings: {
  en: Strings;
  nl: NoInfer<Strings>;
}): Record<'en' | 'nl', Strings> {
  return strings;
}
