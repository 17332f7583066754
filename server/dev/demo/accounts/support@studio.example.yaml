name: Studio Support
conversations:
  - subject: Rechnung 2041 doppelt abgebucht
    with: Jonas Becker <jonas@becker-roesterei.example>
    emails:
      - ago: 44m
        unread: true
        text: |
          Guten Tag,

          die 480 € wurden leider zweimal abgebucht. Beide Buchungen zur Rechnung 2041 stehen seit gestern auf unserem Konto.

          Können Sie den Betrag bis Montag erstatten?

          Viele Grüße
          Jonas Becker
          Rösterei Becker

  - subject: Proofs ready for sign-off
    with: Harbor Print <orders@harborprint.example>
    emails:
      - daysAgo: 1
        ago: 40m
        attachments: [Menu-proof.pdf]
        text: |
          Hello both,

          Proofs need approval today to ship on time. We moved the fold by 2 mm so that it clears the wine list.

          Can you sign off on the attached proof?

          Thanks,
          Owen at Harbor Print

  - subject: Contract renewal
    with: &ada Ada Okafor <ada@fernway.example>
    emails:
      - daysAgo: 4
        ago: 25m
        text: |
          Hi Mara and Theo,

          We’d like to extend the contract by a year. The current one ends next month, and we have two more hotels opening in the autumn.

          Shall we renew at the same rate?

          Kind regards,
          Ada Okafor
          Fernway Hotels

  - subject: Signage for the new lobby
    with: *ada
    emails:
      - daysAgo: 8
        ago: 3h
        text: |
          Hi Theo,

          The architects have settled on oak and brass for the lobby. Could you adapt the signage design to match?

          Kind regards,
          Ada
      - daysAgo: 7
        ago: 6h
        sent: true
        text: |
          Hi Ada,

          Happily. I’ll try brass letters on oak panels and have samples made.

          Theo
      - daysAgo: 5
        ago: 2h
        text: |
          Hi Theo,

          The brass samples look perfect in the lobby. Our project manager will measure the remaining walls next week.

          Kind regards,
          Ada

  - subject: Menu reprint
    with: *ada
    emails:
      - daysAgo: 11
        sent: true
        text: |
          Hi Ada,

          The spring menu is ready for print. How many copies would you like?

          Warmly,
          Mara
      - daysAgo: 10
        text: |
          Hi Mara,

          We’ll take 500 copies for March. Same paper as last time.

          Kind regards,
          Ada

  - subject: Holiday card
    with: *ada
    emails:
      - daysAgo: 22
        text: |
          Dear Mara and Theo,

          A big thank-you to the team for this year. Guests keep asking who designed the card.

          Kind regards,
          Ada

  - subject: Logo files for our embroiderer
    with: Ruth Adeyemi <ruth@oakandember.example>
    emails:
      - daysAgo: 2
        ago: 5h
        text: |
          Hello,

          Our embroiderer needs the logo in one colour. We’re having aprons made and I can only find the PNG. Could you send me a vector file?

          Thanks,
          Ruth

  - subject: Ilustrações aprovadas
    with: Beatriz Sousa <beatriz@mare-editora.example>
    emails:
      - daysAgo: 6
        ago: 4h
        text: |
          Olá, Theo,

          A autora aprovou as doze ilustrações do livro. O projeto segue para a gráfica no fim do mês, e você não precisa alterar nada.

          Um abraço,
          Beatriz
