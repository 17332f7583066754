keywords:
  greeting: [hoi, hallo, beste, geachte, lieve, goedemorgen]
  closing: [groet*, met vriendelijke, hartelijke groet*, liefs, bedankt, tot snel]
  courtesy: [ik hoop dat, hoe gaat het, bedankt voor, afmelden]
  request: [kun je, kunt u, zou je, laat me weten, alsjeblieft, alstublieft]
  deadline: [vandaag, morgen, deadline, maandag, dinsdag, woensdag, donderdag, vrijdag, zaterdag, zondag]
  urgent: [dringend*, spoed, onmiddellijk, aanmaning]
  finance: [factu*, betaling*, terugbetaling, bank, belasting*, rekening]
  notification: [bezorging, pakket, bestelling, wachtwoord, herinnering, bevestiging]
  personal: [weekend, verjaardag, familie, mama, papa, vakantie, etentje, liefs]
  work: [project*, vergadering, klant*, offerte*, contract*, team, ontwerp*, logo*]
reasons:
  urgent: Het bericht is dringend.
  deadline: Het bevat een verzoek met een deadline.
  known: Een bekend contact wacht op antwoord.
  question: Het bevat een vraag, zonder deadline.
  information: Er is geen antwoord nodig.
  automatic: Het is een gewoon automatisch bericht.
  bulk: Het is naar een mailinglijst gestuurd.
greeting: 'Hoi [name],'
anonymousGreeting: 'Hallo,'
closing: 'Groeten,'
confirmation: Ja, dat is prima.
replies:
  - { label: Akkoord, text: 'Bedankt voor je bericht. [answers]' }
  - { label: Eerst vragen, text: 'Bedankt. Kun je er iets meer over vertellen voordat ik bevestig?' }
  - { label: Tijd vragen, text: 'Dank je! Ik moet eerst iets nakijken en kom er binnen twee dagen op terug.' }
acknowledgements:
  - { label: Bedanken, text: 'Bedankt voor het laten weten.' }
  - { label: Hulp aanbieden, text: 'Bedankt voor de update. Heb je nog iets van mij nodig?' }
  - { label: Later antwoorden, text: 'Ontvangen. Ik kijk er rustig naar en kom erop terug.' }
nudges:
  - { label: Vriendelijk, text: 'Ik kom even terug op mijn vorige mail. [question]' }
  - { label: Direct, text: 'Ik heb je antwoord nodig om verder te kunnen. [question] Lukt dat vandaag?' }
  - { label: Bellen, text: 'Misschien is mijn mail ondergesneeuwd. [question] We kunnen ook even bellen.' }
drafts:
  - { label: Kort, text: '[instruction]' }
  - { label: Hartelijk, text: 'Ik hoop dat alles goed gaat. [instruction] Alvast bedankt!' }
  - { label: Formeel, text: '[instruction] Ik licht het graag verder toe.' }
