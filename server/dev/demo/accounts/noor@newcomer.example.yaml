name: Noor Rahman
conversations:
  - subject: Translation of our annual report
    with: Elena Petrova <elena@tidewater.example>
    emails:
      - ago: 25m
        unread: true
        text: |
          Hi Noor,

          The annual report is ready for translation. It runs to about 9,000 words. Can you send a quote by Thursday?

          Best,
          Elena

  - subject: Wochenende in Hamburg
    with: Felix Braun <felix@braun.example>
    emails:
      - daysAgo: 1
        text: |
          Hallo Noor,

          ich habe die Zugtickets für unser Wochenende gebucht. Wir sind mittags da und können direkt zum Hafen.

          Bis bald
          Felix

  - subject: Payment received for invoice 117
    with: Northbank <no-reply@northbank.example>
    emails:
      - daysAgo: 2
        headers: { Auto-Submitted: auto-generated }
        text: |
          Tidewater paid €1,250.00 into your account. The money is available now.

  - subject: Words that refuse to be translated
    with: The Glossary <letters@glossary.example>
    emails:
      - daysAgo: 3
        unread: true
        headers: { List-Unsubscribe: '<https://glossary.example/unsubscribe/51d0>' }
        text: |
          Five translators share the word they dread most. Also this week: setting your rates, and a dictionary of sea weather.
