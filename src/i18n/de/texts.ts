export const texts = {
  tabs: { Settings: 'Einstellungen' },
  settings: { language: 'Sprache' },
  reminders: { sprintTitle: 'Die Zeit ist um' },
};
