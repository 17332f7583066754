name: Mara Keller
conversations:
  - subject: Cabin weekend
    with: Sam Lindqvist <sam@lindqvist.example>
    emails:
      - daysAgo: 7
        ago: 4h
        text: |
          Hey Mara,

          The cabin by the lake is free next weekend. Are you in?

          Sam
      - daysAgo: 7
        ago: 2h
        sent: true
        text: |
          Hi Sam,

          Absolutely in! I’ll bring the board games and far too much coffee.

          Warmly,
          Mara
      - daysAgo: 1
        ago: 20m
        text: |
          Hey Mara,

          The cabin is booked, but my car broke down. Can you drive on Saturday morning? Dinner is on me, and so is the playlist.

          Sam

  - subject: 'Issue 212: variable fonts in print'
    with: Type Weekly <letters@typeweekly.example>
    emails:
      - ago: 2h41m
        unread: true
        html: type-weekly.html
        headers:
          List-Id: Type Weekly <letters.typeweekly.example>
          List-Unsubscribe: <https://typeweekly.example/unsubscribe/8f3a2c>
          List-Unsubscribe-Post: List-Unsubscribe=One-Click

  - subject: Your December statement
    with: Northbank <no-reply@northbank.example>
    emails:
      - daysAgo: 1
        ago: 50m
        headers: { Auto-Submitted: auto-generated }
        text: |
          Dear Mara Keller,

          Your statement is ready; nothing is due. It covers your everyday account ending in 4417, and you can read it in the Northbank app.

          We will never ask for your PIN by email.

          Northbank

  - subject: Out for delivery
    with: Parcelpost <no-reply@parcelpost.example>
    emails:
      - daysAgo: 2
        ago: 30m
        headers: { Auto-Submitted: auto-generated }
        text: |
          Hello Mara,

          Your parcel arrives between 2 and 4 pm. If nobody is in, we’ll leave it at the kiosk on Alder Street.

          Track it: https://parcelpost.example/track/PP48213377

  - subject: Your receipt from Paper & Pine
    with: '"Paper & Pine" <no-reply@paperandpine.example>'
    emails:
      - daysAgo: 4
        ago: 3h
        html: receipt.html
        headers: { Auto-Submitted: auto-generated }

  - subject: Omas Geburtstag
    with: Ingrid Keller <ingrid@keller.example>
    emails:
      - daysAgo: 3
        ago: 5h
        text: |
          Liebe Mara,

          wir feiern Omas Neunzigsten bei uns im Garten. Die ganze Familie kommt, und Papa backt seinen Apfelkuchen. Dein altes Zimmer ist schon hergerichtet.

          Liebe Grüße
          Mama

  - subject: La ricetta della nonna
    with: Giulia Conti <giulia@conti.example>
    emails:
      - daysAgo: 5
        ago: 7h
        text: |
          Ciao Mara,

          ecco la ricetta del risotto che ti avevo promesso. Servono 320 g di riso, una bustina di zafferano, brodo caldo e molta calma. Il burro va aggiunto alla fine, a fuoco spento.

          Un abbraccio,
          Giulia

  - subject: Three coastal walks for short days
    with: Slow Miles <hello@slowmiles.example>
    emails:
      - daysAgo: 6
        ago: 8h
        headers:
          List-Id: Slow Miles <walks.slowmiles.example>
          List-Unsubscribe: <mailto:leave@slowmiles.example?subject=unsubscribe>
        text: |
          Three walks under 10 km, each ending at a café.

          Gull Point loop: 6 km of dunes and boardwalk. Go at low tide for the wading birds.

          The old lighthouse: 8 km with one steep climb and the best view on the coast.

          Saltmarsh path: 9 km, flat all the way, with a ferry home.

          Maps: https://slowmiles.example/coast

  - subject: Bike room keys
    with: Alder Street Residents <caretaker@alderstreet.example>
    emails:
      - daysAgo: 8
        ago: 2h
        text: |
          Hello neighbours,

          The bike room has a new lock. Two keys per flat are waiting in your letterbox.

          Regards,
          Piet

  - subject: Your appointment is confirmed
    with: Riverside Dental <no-reply@riversidedental.example>
    archived: true
    emails:
      - daysAgo: 15
        headers: { Auto-Submitted: auto-generated }
        text: |
          Hello Mara,

          Your check-up is booked for Tuesday at 8:30. It takes about 40 minutes.
