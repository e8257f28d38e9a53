export const settings = {
  logging: 'Zapisywanie',
  detailLevel: 'Poziom szczegółów',
  levels: {
    simple: 'Prosty',
    standard: 'Zwykły',
    full: 'Pełny',
  },
  levelHints: {
    simple: 'Przy każdej rzeczy podajesz ilość i datę.',
    standard: 'Przy każdej rzeczy podajesz nazwę, ilość, kategorię, przeznaczenie i datę.',
    full: 'Dochodzą tagi i notatka, a w Premium także zdjęcia.',
  },
  weekStart: 'Początek tygodnia',
  deviceWeek: 'Jak w systemie ({{day}})',
  catalog: 'Kategorie i tagi',
  keptDetail: 'Zapisane w Pomocy w decyzji',
  app: 'Aplikacja',
  language: 'Język',
  deviceLanguage: 'Jak w systemie ({{name}})',
  languageFailed: 'Nie udało się pobrać języka. Sprawdź połączenie i odśwież aplikację.',
  upgrade: 'Przejdź na Premium',
  upgradeDetail: 'Premium to jeden zakup, bez subskrypcji',
  premiumDetail: 'Odblokowane. Dziękujemy!',
  about: 'O aplikacji',
  version: 'Wersja {{version}}',
  tagline: 'Jedno stuknięcie za każdą rzecz, która opuszcza Twój dom.',
  privacy: 'Prywatność',
  privacyBody:
    'Aplikacja nie zbiera danych o Tobie. Nie ma konta, analityki, raportów o awariach ani reklam.',
  privacyStorage:
    'To, co zapisujesz, zostaje na tym urządzeniu, a przy włączonej synchronizacji także w Twoim iCloud. Aplikacja łączy się tylko z iCloud i sklepem z aplikacjami. Zdjęcia są zapisywane bez lokalizacji.',
  privacyPhoneBackup:
    'Kopia zapasowa telefonu może obejmować Twoje zapisy. Na Androidzie tylko wtedy, gdy jest zaszyfrowana blokadą ekranu, a zdjęcia przechodzą jedynie przy bezpośrednim przenoszeniu na nowy telefon.',
  privacyFiles: 'Kopia zapasowa lub plik CSV trafia tylko tam, gdzie zechcesz.',
  disclaimer: 'Zastrzeżenie',
  disclaimerBody:
    'Aplikacja opiera się na ogólnych zasadach porządkowania. Nie jest związana z żadną markową metodą ani polecana przez jej autorów.',
  disclaimerAdvice:
    'Jej podpowiedzi to tylko zachęta: to Ty decydujesz, co zostaje. Zanim pozbędziesz się dokumentów, sprawdź, czy nie trzeba ich zachować.',
} as const;
