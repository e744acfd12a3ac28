import { defineStrings } from './defineStrings';

export const remedies = defineStrings({
  en: {
    title: 'Remedies',
    note: 'The two weeks before it began, against the time it was taken. Other things may have changed too.',
    columns: { name: 'Remedy', taken: 'Taken', change: 'Before → while taken' },
    unnamed: 'Medication without a name',
    brand: '{{name}} ({{remedy}})',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    occasional: 'On {{days}}, {{dates}}',
    course: {
      ongoing: 'On {{taken}} of {{days}} since {{date}}',
      ended: 'On {{taken}} of {{days}}, {{dates}}',
      begunEarlier: 'On {{taken}} of {{days}}, {{dates}}, and before that too',
    },
    besides: '{{course}}, and {{days}} besides',
    spokenChange: '{{measure}}: {{before}} before, {{after}} while taken',
  },
  nl: {
    title: 'Medicijnen en middelen',
    note: 'De twee weken ervoor, vergeleken met de tijd van gebruik. Er kan ook iets anders veranderd zijn.',
    columns: { name: 'Middel', taken: 'Ingenomen', change: 'Ervoor → tijdens gebruik' },
    unnamed: 'Medicijnen zonder naam',
    brand: '{{name}} ({{remedy}})',
    days_one: '{{count}} dag',
    days_other: '{{count}} dagen',
    occasional: 'Op {{days}}, {{dates}}',
    course: {
      ongoing: 'Op {{taken}} van de {{days}} sinds {{date}}',
      ended: 'Op {{taken}} van de {{days}}, {{dates}}',
      begunEarlier: 'Op {{taken}} van de {{days}}, {{dates}}, en ook al daarvoor',
    },
    besides: '{{course}}, en {{days}} daarbuiten',
    spokenChange: '{{measure}}: {{before}} ervoor, {{after}} tijdens gebruik',
  },
});
