keywords:
  greeting: [hallo, liebe, lieber, liebes, guten tag, guten morgen, sehr geehrte*, moin, servus]
  closing: [viele grüße, liebe grüße, beste grüße, mit freundlichen, freundliche grüße, herzlich*, gruß, danke,
    bis bald]
  courtesy: [ich hoffe, wie geht es, danke für, dank für, bei fragen, abmelden]
  request: [bitte, können sie, könnten sie, kannst du, gib mir bescheid]
  deadline: [heute, morgen, frist, diese woche, montag, dienstag, mittwoch, donnerstag, freitag, samstag, sonntag]
  urgent: [dringend*, sofort, umgehend, mahnung, überfällig]
  finance: [rechnung*, zahlung*, erstatt*, abgebucht, konto*, steuer*, überweis*, beleg*, betrag]
  notification: [lieferung, paket, bestellung, passwort, erinnerung, bestätigung, buchung]
  personal: [wochenende, geburtstag, familie, mama, papa, oma, urlaub, abendessen, garten, kuchen]
  work: [projekt*, termin*, kunde*, angebot*, vertrag*, entwurf, entwürfe, besprechung, team, druck*, logo*,
    katalog*]
reasons:
  urgent: Die E-Mail ist als dringend formuliert.
  deadline: Sie enthält eine Bitte mit Frist.
  known: Ein bekannter Kontakt wartet auf Antwort.
  question: Sie enthält eine Frage, aber keine Frist.
  information: Es ist keine Antwort nötig.
  automatic: Es ist eine automatische Routinenachricht.
  bulk: Sie ging an einen Verteiler.
greeting: 'Hallo [name],'
anonymousGreeting: 'Guten Tag,'
closing: 'Viele Grüße'
confirmation: Ja, das geht in Ordnung, ich kümmere mich darum.
replies:
  - { label: Zusagen, text: 'vielen Dank für die Nachricht. [answers]' }
  - { label: Nachfragen, text: 'danke für die Nachricht. Bevor ich zusage, bräuchte ich noch ein paar Einzelheiten. Wäre das möglich?' }
  - { label: Um Zeit bitten, text: 'vielen Dank! Ich muss das erst prüfen und melde mich in ein bis zwei Tagen.' }
acknowledgements:
  - { label: Danken, text: 'vielen Dank für die Information.' }
  - { label: Nachfragen, text: 'danke für das Update. Kann ich noch etwas beitragen?' }
  - { label: Später antworten, text: 'ist angekommen. Ich sehe es mir in Ruhe an und melde mich.' }
nudges:
  - { label: Freundlich, text: 'ich wollte kurz an meine letzte E-Mail erinnern. [question]' }
  - { label: Direkt, text: 'um weiterzukommen, brauche ich noch eine Antwort. [question] Ginge das heute?' }
  - { label: Anruf anbieten, text: 'vielleicht ist meine E-Mail untergegangen. [question] Wir können auch gern kurz telefonieren.' }
drafts:
  - { label: Kurz, text: '[instruction]' }
  - { label: Herzlich, text: 'ich hoffe, die Woche läuft gut. [instruction] Vielen Dank!' }
  - { label: Förmlich, text: '[instruction] Für Rückfragen stehe ich gern zur Verfügung.' }
