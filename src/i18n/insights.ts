import { defineStrings } from './defineStrings';

export const insights = defineStrings({
  en: {
    needMore: {
      title: 'Need at least 7 days with meals and symptoms',
      progress: '{{days}} of {{needed}} days so far',
      text: 'A day counts once it has a meal and a rating of how you feel. “Feeling fine” counts too.',
    },
    example: {
      open: 'See an example',
      title: 'Example insights',
      notice: 'This is a made-up diary, not yours. Your own diary stays as it is.',
    },
    tiers: {
      standsOut: 'Stands out',
      throughGroup: 'Contains a group that stands out',
      couldBeChance: 'Could be chance',
      noLink: 'No link seen so far',
    },
    possibleLink: 'Possible link',
    otherLinks: 'Other possible links',
    onlyLinks: 'Possible links',
    linksNote: 'On their own, no reason to leave out a food.',
    tierNotes: {
      standsOut: 'A link is not proof. Talk it over with a dietitian before you leave out a food.',
      throughGroup: 'The link may be with that group, and not with the dish itself.',
      couldBeChance: 'These could be chance, so on their own they are no reason to leave out a food.',
      noLink: 'Your diary shows no link with these so far. That can change as it grows.',
    },
    nothing: {
      chance: {
        title: 'Nothing stands out',
        text: 'So far, no food goes with your symptoms more than chance would explain. More days give a clearer picture.',
      },
      noSymptoms: {
        title: 'Nothing stands out',
        text: 'All your ratings are 0, so there are no symptoms to link to a food.',
      },
      fewFollowUps: {
        title: 'Too few follow-ups to tell',
        text: 'Log how you feel 2 to 24 hours after you eat, also when you feel fine.',
      },
      fewGoodMoments: {
        title: 'Too few good moments to tell',
        text: 'Nearly all your ratings have symptoms. Log it too when you feel fine, so that there is something to compare with.',
      },
      nothingToCompare: {
        title: 'Nothing to compare yet',
        text: 'A food needs to be in at least 3 meals with a follow-up, and absent from others.',
      },
    },
    stress: {
      title: 'Stress goes with your symptoms',
      text: 'You tended to have more symptoms when you logged more stress. It may not all be about food.',
    },
    pattern: {
      lift: '{{lift}}×',
      liftLabel: 'lift',
      liftSpoken: 'Lift {{lift}}',
      meals_one: '{{count}} meal',
      meals_other: '{{count}} meals',
      groupStandsOut: 'You tended to have more symptoms after meals with {{name}}.',
      dishStandsOut: 'You tended to have more symptoms after this meal.',
      more: 'More symptoms than after other meals, but that may be chance.',
      explainedByGroup: 'Contains {{groups}}, which may explain the link.',
      same: 'About the same symptoms as after other meals.',
      fewer: 'Fewer symptoms than after other meals.',
      inEveryMeal: 'There are no other meals to compare with.',
      mostlyFrom: 'Mostly from {{foods}}.',
      inseparable: "Nearly always eaten together with {{others}}, so the diary can't tell them apart.",
    },
    liftNote:
      'Lift compares the worst moment after a meal with your average moment, so it is usually above 1. For all your meals together it is {{lift}}.',
    all: { open: 'All patterns ({{total}})', title: 'All patterns' },
    chart: {
      title: 'Day by day',
      period: 'Period of the chart',
      days: '{{count}} days',
      measures: { symptoms: 'Symptoms', stress: 'Stress' },
      scale: 'daily average, out of {{top}}',
      empty: { symptoms: 'No symptoms rated on these days.', stress: 'No stress logged on these days.' },
      spoken:
        '{{measure}}, daily average from 0 to {{top}}. Logged on {{logged}} of {{days}} days, {{mean}} on average. Highest on {{day}}: {{highest}}.',
      explanation:
        'The symptom score adds up bloating, pain, gas and urgency. A gap is a day without an entry.',
      showFigures: 'Show as a list',
      hideFigures: 'Hide the list',
      day: 'Day',
      notLogged: 'not logged',
    },
    basis: {
      title: 'What this is based on',
      followUps: 'Meals with a follow-up: {{followedUp}} of {{total}}',
      followUpsText: 'A meal counts when you log how you feel 2 to 24 hours later.',
      unknownGroups: 'Meals with unknown ingredients: {{unknown}} of {{total}}',
      unknownGroupsText: 'They count by their name only. Add onion, wheat or milk to a meal when you know.',
      recent: 'What stands out is about the last {{days}} days',
      recentText: 'Lift and the number of meals cover your whole diary.',
      seldom: 'Not enough meals to tell',
      seldomText: 'Your diary has too few meals with {{groups}} to say anything either way.',
    },
    evidence: {
      gone: 'This pattern is no longer in your diary',
      judgement: {
        standsOut: 'That is more than chance would explain, also allowing for stress and the time of day.',
        throughGroup: 'Apart from that group, nothing about this meal stands out.',
        couldBeChance: 'Lift is often high by chance. On its own it is no reason to leave out a food.',
        noLink: 'Your diary shows no link so far. That can change as it grows.',
      },
      comparison: 'Symptoms afterwards',
      theseMeals: 'After these meals ({{total}})',
      otherMeals: 'After other meals ({{total}})',
      baseline: 'Your average moment',
      comparisonNote:
        'The highest symptom score 2 to 24 hours after a meal, on average. The scale is 0 to 40.',
      sharedHours:
        'Meals on the same day share those hours, so the first two bars can be close. What stands out is also judged by timing and portion.',
      liftText: 'The first bar divided by the last. For all your meals together it is {{lift}}.',
      delay: 'Usually about {{count}} hours later',
      delayText: 'That is when you logged the highest score after these meals.',
      groupFoods: 'Foods behind this group',
      dishFoods: 'FODMAP foods in this meal',
      groupDishes: 'Most often in {{dishes}}.',
      everydayFoods: 'Everyday sources: {{foods}}.',
      next: 'What you can do',
      nextGroup:
        'Talk this over with a dietitian before you leave out foods. Your tolerance changes only if you change it.',
      nextDish: 'Talk this over with a dietitian before you leave it out.',
      tolerance: 'Your tolerance for {{group}}',
      meals: 'The meals',
      mealsNote: 'Newest first, with the highest symptom score that followed.',
      mealScore: 'Symptom score {{score}} afterwards',
    },
  },
  nl: {
    needMore: {
      title: 'Minstens 7 dagen met maaltijden en klachten nodig',
      progress: 'Tot nu toe {{days}} van de {{needed}} dagen',
      text: 'Een dag telt mee als je een maaltijd noteert en aangeeft hoe je je voelt. Geen klachten telt ook.',
    },
    example: {
      open: 'Voorbeeld bekijken',
      title: 'Inzicht: een voorbeeld',
      notice: 'Dit is een verzonnen dagboek, niet dat van jou. Je eigen dagboek blijft zoals het is.',
    },
    tiers: {
      standsOut: 'Valt op',
      throughGroup: 'Bevat een groep die opvalt',
      couldBeChance: 'Kan toeval zijn',
      noLink: 'Tot nu toe geen verband',
    },
    possibleLink: 'Mogelijk verband',
    otherLinks: 'Andere mogelijke verbanden',
    onlyLinks: 'Mogelijke verbanden',
    linksNote: 'Op zichzelf geen reden om iets te laten staan.',
    tierNotes: {
      standsOut: 'Een verband is geen bewijs. Overleg met een diëtist voordat je iets laat staan.',
      throughGroup: 'Het verband kan met die groep zijn, en niet met het gerecht zelf.',
      couldBeChance: 'Dit kan toeval zijn en is op zichzelf dus geen reden om iets te laten staan.',
      noLink: 'Hiermee laat je dagboek tot nu toe geen verband zien. Dat kan veranderen als het groeit.',
    },
    nothing: {
      chance: {
        title: 'Er valt niets op',
        text: 'Tot nu toe gaat niets wat je eet vaker samen met klachten dan toeval kan verklaren. Meer dagen geven een duidelijker beeld.',
      },
      noSymptoms: {
        title: 'Er valt niets op',
        text: 'Al je scores zijn 0, dus er zijn geen klachten om met voeding te vergelijken.',
      },
      fewFollowUps: {
        title: 'Te weinig scores na het eten',
        text: 'Noteer 2 tot 24 uur na het eten hoe je je voelt, ook als het goed gaat.',
      },
      fewGoodMoments: {
        title: 'Te weinig goede momenten om iets te zeggen',
        text: 'Je noteert bijna alleen klachten. Noteer het ook als je je goed voelt, dan valt er iets te vergelijken.',
      },
      nothingToCompare: {
        title: 'Nog niets te vergelijken',
        text: 'Daarvoor moet iets in minstens 3 maaltijden met een score erna zitten, en in andere juist niet.',
      },
    },
    stress: {
      title: 'Stress gaat samen met je klachten',
      text: 'Bij meer stress had je vaak ook meer klachten. Het hoeft dus niet alleen om eten te gaan.',
    },
    pattern: {
      lift: '{{lift}}×',
      liftLabel: 'lift',
      liftSpoken: 'Lift {{lift}}',
      meals_one: '{{count}} maaltijd',
      meals_other: '{{count}} maaltijden',
      groupStandsOut: 'Na maaltijden met {{name}} had je vaak meer klachten.',
      dishStandsOut: 'Na deze maaltijd had je vaak meer klachten.',
      more: 'Meer klachten dan na andere maaltijden, maar dat kan toeval zijn.',
      explainedByGroup: 'Bevat {{groups}}. Dat kan het verband verklaren.',
      same: 'Ongeveer evenveel klachten als na andere maaltijden.',
      fewer: 'Minder klachten dan na andere maaltijden.',
      inEveryMeal: 'Er zijn geen andere maaltijden om mee te vergelijken.',
      mostlyFrom: 'Vooral via {{foods}}.',
      inseparable:
        'Bijna altijd samen gegeten met {{others}}, dus het dagboek kan ze niet uit elkaar houden.',
    },
    liftNote:
      'Lift vergelijkt het slechtste moment na een maaltijd met je gemiddelde moment, en ligt dus meestal boven 1. Voor al je maaltijden samen is dat {{lift}}.',
    all: { open: 'Alle patronen ({{total}})', title: 'Alle patronen' },
    chart: {
      title: 'Per dag',
      period: 'Periode van de grafiek',
      days: '{{count}} dagen',
      measures: { symptoms: 'Klachten', stress: 'Stress' },
      scale: 'daggemiddelde, max. {{top}}',
      empty: {
        symptoms: 'Op deze dagen is geen klachtenscore genoteerd.',
        stress: 'Op deze dagen is geen stress genoteerd.',
      },
      spoken:
        '{{measure}}, daggemiddelde van 0 tot {{top}}. Genoteerd op {{logged}} van de {{days}} dagen, gemiddeld {{mean}}. Het hoogst op {{day}}: {{highest}}.',
      explanation:
        'De klachtenscore telt opgeblazen gevoel, buikpijn, winderigheid en aandrang op. Een gat is een dag zonder score.',
      showFigures: 'Als lijst tonen',
      hideFigures: 'Lijst verbergen',
      day: 'Dag',
      notLogged: 'niet genoteerd',
    },
    basis: {
      title: 'Waar dit op gebaseerd is',
      followUps: 'Maaltijden met een score erna: {{followedUp}} van de {{total}}',
      followUpsText: 'Een maaltijd telt mee als je 2 tot 24 uur later noteert hoe je je voelt.',
      unknownGroups: 'Maaltijden met onbekende ingrediënten: {{unknown}} van de {{total}}',
      unknownGroupsText:
        'Die tellen alleen mee op naam. Voeg ui, tarwe of melk aan een maaltijd toe als je het weet.',
      recent: 'Wat opvalt, gaat over de laatste {{days}} dagen',
      recentText: 'De lift en het aantal maaltijden gaan over je hele dagboek.',
      seldom: 'Te weinig maaltijden om iets te zeggen',
      seldomText: 'Je dagboek heeft te weinig maaltijden met {{groups}} om daar iets over te zeggen.',
    },
    evidence: {
      gone: 'Dit patroon staat niet meer in je dagboek',
      judgement: {
        standsOut: 'Dat is meer dan toeval kan verklaren, ook als stress en het tijdstip meetellen.',
        throughGroup: 'Los van die groep valt er aan deze maaltijd niets op.',
        couldBeChance:
          'De lift is vaak door toeval hoog. Op zichzelf is dat geen reden om iets te laten staan.',
        noLink: 'Je dagboek laat tot nu toe geen verband zien. Dat kan veranderen als het groeit.',
      },
      comparison: 'Klachten erna',
      theseMeals: 'Na deze maaltijden ({{total}})',
      otherMeals: 'Na andere maaltijden ({{total}})',
      baseline: 'Je gemiddelde moment',
      comparisonNote:
        'De hoogste klachtenscore 2 tot 24 uur na een maaltijd, gemiddeld. De schaal loopt van 0 tot 40.',
      sharedHours:
        'Maaltijden op dezelfde dag delen die uren, dus de eerste twee balken kunnen dicht bij elkaar liggen. Of iets opvalt, hangt ook af van tijdstip en portie.',
      liftText: 'De eerste balk gedeeld door de laatste. Voor al je maaltijden samen is dat {{lift}}.',
      delay: 'Meestal ongeveer {{count}} uur later',
      delayText: 'Toen noteerde je na deze maaltijden de hoogste score.',
      groupFoods: 'Waar deze groep in zat',
      dishFoods: 'FODMAP-bronnen in deze maaltijd',
      groupDishes: 'Het vaakst in {{dishes}}.',
      everydayFoods: 'Bekende bronnen: {{foods}}.',
      next: 'Wat je kunt doen',
      nextGroup:
        'Overleg met een diëtist voordat je iets laat staan. Je tolerantie verandert alleen als jij die aanpast.',
      nextDish: 'Overleg met een diëtist voordat je dit laat staan.',
      tolerance: 'Je tolerantie voor {{group}}',
      meals: 'De maaltijden',
      mealsNote: 'De nieuwste eerst, met de hoogste klachtenscore die erop volgde.',
      mealScore: 'Klachtenscore {{score}} erna',
    },
  },
});
