keywords:
  greeting: [ciao, buongiorno, buonasera, salve, gentile, caro, cara]
  closing: [cordiali saluti, saluti, un saluto, un abbraccio, a presto, grazie]
  courtesy: [spero che, come stai, grazie per, disiscriviti]
  request: [per favore, potresti, fammi sapere, ti prego, la prego]
  deadline: [oggi, domani, scadenza, lunedì, martedì, mercoledì, giovedì, venerdì, sabato, domenica]
  urgent: [urgent*, immediatamente, scadut*]
  finance: [fattur*, pagament*, rimbors*, bonifico, banca, ricevuta]
  notification: [consegna, pacco, ordine, password, promemoria, conferma]
  personal: [fine settimana, compleanno, famiglia, mamma, papà, vacanz*, cena, abbraccio, ricetta]
  work: [progett*, riunione, client*, preventivo, contratto, bozz*, stampa, campion*, logo]
reasons:
  urgent: Il messaggio è indicato come urgente.
  deadline: Contiene una richiesta con scadenza.
  known: Un contatto noto attende una risposta.
  question: Pone una domanda, senza scadenza.
  information: Non serve una risposta.
  automatic: È un normale messaggio automatico.
  bulk: È stato inviato a una mailing list.
greeting: 'Ciao [name],'
anonymousGreeting: 'Buongiorno,'
closing: 'Un saluto,'
confirmation: Sì, per me va benissimo.
replies:
  - { label: Accetta, text: 'grazie per il messaggio. [answers]' }
  - { label: Chiedi dettagli, text: 'grazie. Prima di confermare, potresti darmi qualche dettaglio in più?' }
  - { label: Chiedi tempo, text: 'grazie! Devo verificare un paio di cose e ti rispondo entro un giorno o due.' }
acknowledgements:
  - { label: Ringrazia, text: 'grazie mille per l’informazione.' }
  - { label: Offri aiuto, text: 'grazie per l’aggiornamento. Serve qualcosa da parte mia?' }
  - { label: Rispondi dopo, text: 'ricevuto. Lo guardo con calma e ti faccio sapere.' }
nudges:
  - { label: Gentile, text: 'torno sulla mia ultima email. [question]' }
  - { label: Diretto, text: 'mi serve una risposta per procedere. [question] Riesci entro oggi?' }
  - { label: Proponi una chiamata, text: 'forse la mia email ti è sfuggita. [question] Se preferisci, sentiamoci al telefono.' }
drafts:
  - { label: Breve, text: '[instruction]' }
  - { label: Cordiale, text: 'spero che vada tutto bene. [instruction] Grazie mille!' }
  - { label: Formale, text: '[instruction] Resto a disposizione per qualsiasi chiarimento.' }
