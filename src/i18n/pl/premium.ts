export const premium = {
  title: 'Premium',
  headline: 'Premium raz na zawsze',
  pitch: 'Jeden zakup, bez subskrypcji. Zapisywanie i wyzwania pozostają darmowe.',
  owned: 'Masz Premium',
  ownedBody: 'Wszystko poniżej jest odblokowane. Dziękujemy.',
  included: 'Co zyskujesz',
  price: '{{price}}, jednorazowo',
  askingPrice: 'Sprawdzanie ceny w sklepie…',
  buy: 'Kup Premium',
  restore: 'Przywróć zakupy',
  giveBack: 'Wróć do wersji darmowej',
  unlocked: 'Odblokowano Premium',
  freeHere: 'Nie ma tu sklepu, więc nic nie płacisz.',
  see: 'Zobacz Premium',
  offer: '{{title}} w Premium. {{body}}',
  features: {
    journal: {
      title: 'Dziennik',
      body: 'Pisz o rozstaniach z rzeczami, a obok zobaczysz swój nastrój i rzeczy z tego dnia.',
    },
    photos: {
      title: 'Zdjęcia przed i po',
      body: 'Zachowaj widok półki sprzed porządków i po nich.',
    },
    decide: {
      title: 'Pomoc w decyzji',
      body: 'Cztery szybkie pytania, gdy trudno zdecydować.',
    },
    tags: {
      title: 'Tagi bez limitu',
      body: 'Miej więcej niż pięć tagów i układaj rzeczy po swojemu.',
    },
    charts: {
      title: 'Wykresy i kalendarz',
      body: 'Zobacz rzeczy według tygodni, kategorii i dni.',
    },
    export: {
      title: 'Eksport CSV',
      body: 'Przenieś wszystkie rzeczy do arkusza.',
    },
  },
  answers: {
    awaitingApproval: 'Trwa oczekiwanie na zgodę lub płatność. Zaraz potem Premium się odblokuje.',
    missingProduct: 'Sklep nie oferuje teraz Premium. Spróbuj później.',
    restricted: 'Zakupy są wyłączone na tym urządzeniu lub koncie sklepu. Sprawdź ustawienia.',
    unreachable: 'Nie udało się połączyć ze sklepem. Sprawdź połączenie i spróbuj ponownie.',
    refused: 'Zakup się nie powiódł. Nic się nie zmieniło.',
    notOwned: 'Nie znaleziono zakupu na tym koncie sklepu.',
    notOwnedHere:
      'Nie znaleziono tu wcześniejszego zakupu. Jeśli dane aplikacji wyczyszczono, kup ponownie: to nic nie kosztuje.',
  },
} as const;
