// An import's words in German, Spanish, French and Polish, in that order, each written as `wordKey`
// gives it. All are known on every device, since a file need not be in the app's language.

export const OTHER_LANGUAGES = {
  things:
    'dinge? teile? sachen? gegenstande cosas? objetos articulos choses? objets rzeczy przedmiot(?:y|ow)',
  date: 'wann cuando quand kiedy',
  name: 'gegenstand artikel bezeichnung was objeto articulo que objet nom quoi designation nazwa przedmiot rzecz co',
  quantity:
    'anzahl menge stuck(?:zahl)? stk cantidad cant unidades uds quantite qte nb combien ilosc liczba ile szt(?:uki?)?',
  /** Followed by a word for things. */
  numberOf: 'anzahl(?:der)? (?:numero|cantidad)de (?:nombre|nb)de? liczba ilosc',
  category: 'kategorie categoria tipo categorie kategoria rodzaj',
  outcome:
    'verbleib wohin ergebnis aktion destino resultado devenir resultat statut sort los wynik dokad decyzja przeznaczenie',
  tags: '(?:schlag|stich)wort(?:er?)? etiquetas? etiquettes? motscles tagi etykiet[ay]',
  note: 'notiz(?:en)? (?:be|an)merkung(?:en)? kommentare? notas? comentarios? observaciones remarques? commentaires? notatk[ai] uwag[ai] komentarz',
  soldFor:
    'verkauftfur verkaufspreis erlos vendidopor preciodeventa vendupour prixdevente sprzedan[eo]za cenasprzedazy',
  currency: 'wahrung moneda devise waluta',
  givenTo:
    '(?:verschenkt|gespendet|abgegeben)an empfanger (?:donado|regalado|entregado)a destinatario donnea destinataire komu odbiorca',
  waiting: 'nochimhaus (?:aun|todavia)encasa encorealamaison jeszczewdomu',
  done: 'erledigt hecho fait zrobione gotowe',
  day: 'monat dia mes jour mois dzien miesiac',
  description: 'beschreibung descripcion libelle opis',
  place:
    'raum zimmer bereich ort habitacion lugar zona lieu emplacement pokoj pomieszczenie miejsce',
  other:
    'preis wert gewicht jahr woche precio valor peso ano semana prix valeur poids annee semaine cena wartosc waga rok tydzien lp',

  undecided:
    'unentschieden nochoffen sindecidir pordecidir indecis adecider nieustalone bezdecyzji',
  kept: 'behalten (?:guard|conserv)a(?:r|d[oa]s?) garde(?:r|e?s?) zostaje zostawione zatrzymane',
  recycled:
    'recycelt recyceln recicla(?:r|je|d[oa]s?) recycle(?:r|e?s?) recyclage recykling dorecyklingu',
  sold: 'verkauf(?:t|en)? vendid[oa]s? vender venta vendue?s? vendre vente sprzeda(?:n[aeoy]|c|z)',
  donated: `gespendet spenden? verschenk(?:t|en) (?:don|regal)a(?:r|d[oa]s?) donacion
    donne(?:r|e?s?) don (?:odda|podarowa)(?:n[aeoy]|c)`,
  trashed: `weggeworfen wegwerfen entsorg(?:t|en) mull (?:tir|desech)a(?:r|d[oa]s?) basura
    jete(?:r|e?s?) poubelle wyrzuc(?:on[aeoy]|ic) smieci`,
  /** Parts of words that only point to an outcome. */
  likely: {
    kept: '^nicht ^nein$ ^falsch mel[oa]quedo ^falso ^non$ ^faux agarder ^nie ^falsz',
    recycled: 'wertstoff altpapier altglas recicl puntolimpio dechett?erie recykl pszok makulatur',
    sold: 'verkauf kleinanzeigen flohmarkt vendid wallapop vendu leboncoin brocante sprzeda olx allegro',
    donated: 'spende schenk altkleider caritas donad regal donne emmaus offert oddan podarow',
    trashed: 'mull entsorg basura poubelle wyrzuc smie[ct]',
  },

  ticked: 'wahr ja verdadero si vrai oui prawda tak',
  unticked: 'falsch nein falso faux non falsz nie',
  /** Also matched against a cell as it is written. */
  total:
    '(?:gesamt|zwischen)?summe (?:ins)?gesamt sumas? totales totaux razem og[oó][lł]em [lł][aą]cznie',
  /** Beside a word for total. */
  ofTotal: 'sous general czesciowa calkowita koncowa',
};
