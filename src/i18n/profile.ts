import { defineStrings } from './defineStrings';

export const profile = defineStrings({
  en: {
    tolerancesSet: '{{count}} of 6 groups set',
    summaryDetail: 'A PDF for your dietitian or doctor',
    summary: 'Consultation summary',
    language: 'Language',
    data: 'Your data',
    about: 'About this app',
    version: 'Version {{version}}',
    export: {
      title: 'Export all data',
      never: 'Never exported. This phone holds the only copy.',
      last: 'Last exported on {{date}}. This phone holds the only copy of anything newer.',
      failed: "The export couldn't be made. Check that your phone has free space, and try again.",
    },
    restore: {
      title: 'Restore from a file',
      detail: 'For a new phone',
      intro:
        'Choose a file made with “Export all data”. You will see what it contains before anything changes.',
      choose: 'Choose a file',
      chooseOther: 'Choose another file',
      exportedOn: 'Exported on {{date}}',
      counts: {
        entries: 'Diary entries',
        scans: 'Scans',
        taughtProducts: 'Products you entered',
        tolerances: 'Tolerances',
      },
      notRestored: 'Premium and your sign-in are not part of the file.',
      start: 'Restore',
      confirmTitle: 'Replace the data on this phone?',
      confirmBody:
        'The scans, diary and tolerances that are on this phone now make way for those in the file.',
      confirm: 'Replace and restore',
      done: 'Your data is restored.',
      unchanged: 'Nothing on this phone was changed.',
      refusals: {
        tooLarge: 'This file is larger than 50 MB.',
        foreign: 'This file is not an export of this app.',
        newer: 'This file comes from a newer version of the app. Update the app first.',
        incomplete: 'This file is damaged or was cut short. Export it again.',
        damaged: 'This file is damaged, at {{place}}. Export it again.',
        unreadable: "This file couldn't be opened.",
        notStored: "The data couldn't be stored. Check that your phone has free space.",
      },
    },
    delete: {
      title: 'Delete all data',
      detail: 'From this phone, and your account if you have one',
      intro:
        'This deletes your diary, scans, the products you entered, your tolerances and settings. If you are signed in, your account is deleted too.',
      exportFirst: 'Want to keep a copy? Export your data first.',
      confirmTitle: 'Delete everything?',
      confirmBody: "This can't be undone.",
      confirm: 'Delete everything',
      unreachable:
        "The server couldn't be reached, so nothing was deleted yet. Try again, or wipe this phone now and leave the account.",
      signInNeeded:
        "You are no longer signed in, so this phone wasn't wiped yet. If your account still exists, sign in to delete it too. Or wipe only this phone now.",
      signIn: 'Sign in',
      phoneOnly: 'Wipe this phone only',
      failed: 'Not everything could be deleted. Check that your phone has free space, and try again.',
    },
    medical: {
      title: 'Not medical advice',
      detail: 'And when to see a doctor',
      estimate:
        'A verdict is an estimate from the label. A label does not say how much of everything is in the product, and no dietitian has reviewed the food list. Patterns in your diary are possible links, not causes.',
      allergy: 'If you have an allergy or coeliac disease, always read the pack yourself.',
      showDoctor: 'When to see a doctor',
      doctorTitle: 'See your doctor if you have',
      doctor: [
        'Blood in your stool',
        "Weight loss that you can't explain",
        'Diarrhoea or changed bowel habits for over two weeks, or diarrhoea at night',
        'Symptoms that began after the age of 50',
        'Anaemia, or a lump in your belly',
        'A parent, sibling or child with bowel, ovarian or womb cancer, inflammatory bowel disease or coeliac disease',
      ],
      urgent:
        'Call a doctor straight away for black or dark red stool or bloody diarrhoea, and the emergency number for heavy bleeding.',
    },
    privacy: {
      title: 'What leaves your phone',
      detail: 'Your diary and scans stay here',
      staysTitle: 'Stays on this phone',
      stays: [
        'Your diary, scans, barcodes and tolerances. They are left out of iCloud and Google backups, so export them now and then.',
        'Photos of labels. They are read on the phone and then deleted.',
      ],
      leavesTitle: 'Leaves only when you choose',
      leaves: [
        'A summary or export goes where you share it.',
        'Signing in sends your email address and password to our server.',
        'An AI analysis sends the ingredient text, your language and your subscription status. The server counts your analyses and does not keep the text.',
      ],
      googleTitle: 'What Google receives',
      google: [
        "Labels, and on Android barcodes too, are read on the phone by Google's ML Kit. It sends no photos, text or barcodes.",
        "On an iPhone it does send Google usage statistics: the phone's model and system, the app's name and version, a code for this installation, when it was used, the image size, timings and errors. Google offers no way to turn that off.",
        'On Android the app removes the part that uploads those statistics.',
        'On both, ML Kit may contact Google for updates. Google sees your IP address whenever it is contacted.',
      ],
      tracking: 'The app shows no ads and has no tracking of its own.',
    },
  },
  nl: {
    tolerancesSet: '{{count}} van de 6 groepen ingesteld',
    summaryDetail: 'Een pdf voor je diëtist of arts',
    summary: 'Overzicht voor je consult',
    language: 'Taal',
    data: 'Je gegevens',
    about: 'Over deze app',
    version: 'Versie {{version}}',
    export: {
      title: 'Alle gegevens exporteren',
      never: 'Nog nooit geëxporteerd. Je gegevens staan alleen op deze telefoon.',
      last: 'Laatst geëxporteerd op {{date}}. Alles van daarna staat alleen op deze telefoon.',
      failed: 'Exporteren is niet gelukt. Kijk of je telefoon nog vrije ruimte heeft en probeer het opnieuw.',
    },
    restore: {
      title: 'Terugzetten uit een bestand',
      detail: 'Voor een nieuwe telefoon',
      intro:
        'Kies een bestand dat is gemaakt met “Alle gegevens exporteren”. Je ziet eerst wat erin zit, voordat er iets verandert.',
      choose: 'Bestand kiezen',
      chooseOther: 'Ander bestand kiezen',
      exportedOn: 'Geëxporteerd op {{date}}',
      counts: {
        entries: 'Momenten in je dagboek',
        scans: 'Scans',
        taughtProducts: 'Zelf ingevoerde producten',
        tolerances: 'Toleranties',
      },
      notRestored: 'Premium en je inloggegevens zitten niet in het bestand.',
      start: 'Terugzetten',
      confirmTitle: 'Gegevens op deze telefoon vervangen?',
      confirmBody:
        'De scans, het dagboek en de toleranties die nu op deze telefoon staan, maken plaats voor die uit het bestand.',
      confirm: 'Vervangen en terugzetten',
      done: 'Je gegevens zijn teruggezet.',
      unchanged: 'Er is niets veranderd op deze telefoon.',
      refusals: {
        tooLarge: 'Dit bestand is groter dan 50 MB.',
        foreign: 'Dit bestand is geen export van deze app.',
        newer: 'Dit bestand komt uit een nieuwere versie van de app. Werk de app eerst bij.',
        incomplete: 'Dit bestand is beschadigd of onvolledig. Exporteer het opnieuw.',
        damaged: 'Dit bestand is beschadigd, bij {{place}}. Exporteer het opnieuw.',
        unreadable: 'Dit bestand kon niet worden geopend.',
        notStored: 'De gegevens konden niet worden opgeslagen. Kijk of je telefoon nog vrije ruimte heeft.',
      },
    },
    delete: {
      title: 'Alle gegevens verwijderen',
      detail: 'Van deze telefoon, en je account als je dat hebt',
      intro:
        'Hiermee verwijder je je dagboek, scans, zelf ingevoerde producten, toleranties en instellingen. Ben je ingelogd, dan wordt ook je account verwijderd.',
      exportFirst: 'Wil je een kopie houden? Exporteer dan eerst je gegevens.',
      confirmTitle: 'Alles verwijderen?',
      confirmBody: 'Dit kun je niet ongedaan maken.',
      confirm: 'Alles verwijderen',
      unreachable:
        'De server is niet bereikbaar, dus er is nog niets verwijderd. Probeer het opnieuw, of wis nu deze telefoon en laat het account staan.',
      signInNeeded:
        'Je bent niet meer ingelogd, dus deze telefoon is nog niet gewist. Bestaat je account nog, log dan in om het ook te verwijderen. Of wis nu alleen deze telefoon.',
      signIn: 'Inloggen',
      phoneOnly: 'Alleen deze telefoon wissen',
      failed:
        'Niet alles kon worden verwijderd. Kijk of je telefoon nog vrije ruimte heeft en probeer het opnieuw.',
    },
    medical: {
      title: 'Geen medisch advies',
      detail: 'En wanneer je naar de huisarts gaat',
      estimate:
        'Een oordeel is een schatting op basis van het etiket. Een etiket zegt niet van alles hoeveel erin zit, en de voedingslijst is niet door een diëtist nagekeken. Patronen in je dagboek zijn mogelijke verbanden, geen oorzaken.',
      allergy: 'Heb je een allergie of coeliakie? Lees dan altijd zelf de verpakking.',
      showDoctor: 'Wanneer naar de huisarts?',
      doctorTitle: 'Ga naar je huisarts bij',
      doctor: [
        'Bloed bij je ontlasting',
        'Afvallen zonder duidelijke reden',
        'Langer dan twee weken diarree of een veranderde stoelgang, of diarree in de nacht',
        'Klachten die na je 50e zijn begonnen',
        'Bloedarmoede, of een zwelling in je buik',
        'Een ouder, broer, zus of kind met darm-, eierstok- of baarmoederkanker, een chronische darmontsteking of coeliakie',
      ],
      urgent:
        'Bel meteen een arts bij zwarte of donkerrode ontlasting of bloederige diarree, en 112 bij hevig bloedverlies.',
    },
    privacy: {
      title: 'Wat je telefoon verlaat',
      detail: 'Je dagboek en scans blijven hier',
      staysTitle: 'Blijft op deze telefoon',
      stays: [
        'Je dagboek, scans, barcodes en toleranties. Ze gaan niet mee in back-ups van iCloud of Google, dus exporteer ze af en toe.',
        "Foto's van etiketten. Ze worden op de telefoon gelezen en daarna verwijderd.",
      ],
      leavesTitle: 'Wordt alleen verstuurd als jij dat kiest',
      leaves: [
        'Een overzicht of export gaat naar de plek die jij kiest.',
        'Als je inlogt, gaan je e-mailadres en wachtwoord naar onze server.',
        'Een AI-analyse verstuurt de ingrediëntentekst, je taal en je abonnementsstatus. De server telt je analyses en bewaart de tekst niet.',
      ],
      googleTitle: 'Wat Google ontvangt',
      google: [
        "Etiketten, en op Android ook barcodes, worden op de telefoon gelezen door ML Kit van Google. Dat verstuurt geen foto's, tekst of barcodes.",
        'Op een iPhone stuurt het Google wel gebruiksstatistieken: model en systeem van de telefoon, naam en versie van de app, een code voor deze installatie, wanneer het is gebruikt, het beeldformaat, snelheid en fouten. Google biedt geen manier om dat uit te zetten.',
        'Op Android verwijdert de app het onderdeel dat die statistieken verstuurt.',
        'Op beide kan ML Kit contact zoeken met Google voor updates. Bij elk contact ziet Google je IP-adres.',
      ],
      tracking: 'De app toont geen advertenties en volgt je zelf niet.',
    },
  },
});
