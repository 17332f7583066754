name: Theo Ortiz
conversations:
  - subject: Brass letters for Fernway
    with: Marek Novak <marek@novak-signs.example>
    emails:
      - ago: 52m
        unread: true
        text: |
          Hi Theo,

          We can cut the letters next week. The thin strokes need to be at least 3 mm wide. Can you send the final files by Wednesday?

          Cheers,
          Marek

  - subject: Font licence for the Lumen app
    with: Elin Berg <elin@northtype.example>
    emails:
      - daysAgo: 5
        ago: 1h
        sent: true
        text: |
          Hey Elin,

          Our client wants to use Fjord Sans in their app too. Does the studio licence cover that?

          Cheers,
          Theo

  - subject: Cena del domingo
    with: Rosa Ortiz <rosa@ortiz.example>
    emails:
      - daysAgo: 1
        ago: 2h
        text: |
          Hola, Theo:

          El domingo viene toda la familia a cenar. ¿Puedes traer el postre?

          Besos,
          Mamá

  - subject: Backup completed
    with: Vaultline <no-reply@vaultline.example>
    emails:
      - ago: 7h
        headers: { Auto-Submitted: auto-generated }
        text: |
          Last night’s backup finished without errors. It holds 18,204 files.
