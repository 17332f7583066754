name: Mara Keller
conversations:
  - subject: 'Brand refresh: revised scope'
    with: Priya Nair <priya@lumen.example>
    cc: Dev Shah <dev@lumen.example>
    emails:
      - daysAgo: 3
        ago: 2h10m
        sent: true
        text: |
          Hi Priya,

          Here is the first outline of phase 2, with packaging as an option. It covers the full identity, the guidelines and six weeks of rollout support.

          Good luck with the board!

          Warmly,
          Mara
      - ago: 9m
        unread: true
        html: revised-scope.html
        attachments: [Scope-phase-2.pdf]
        text: |
          Hi Mara,

          The board signed off on phase 2, packaging included. Can you send a revised quote by Friday? Could we start on 1 February?

          Priya

  - subject: Atelier de jeudi
    with: Camille Roux <camille@atelier-roux.example>
    emails:
      - daysAgo: 5
        ago: 3h
        sent: true
        text: |
          Bonjour Camille,

          L’atelier est confirmé pour jeudi à 10 h. J’apporterai les maquettes et les échantillons de papier.

          À bientôt,
          Mara
      - ago: 1h27m
        unread: true
        text: |
          Bonjour Mara,

          Je propose de décaler l’atelier à 14 h. La grande salle est prise toute la matinée, et deux personnes de l’équipe arrivent de Lyon à midi.

          Est-ce que jeudi à 14 h vous convient ?

          Bien à vous,
          Camille

  - subject: Photos from the shoot
    with: Leo Martins <leo@martins-photo.example>
    emails:
      - ago: 3m
        unread: true
        html: shoot.html
        inlineImages: [Still-life-03.png]
        attachments: [Still-life-07.png]
        text: |
          Hi Mara,

          The first two edits for Lumen are ready. This one is my favourite for the brand launch:

          The cooler version is attached. The print files follow once the retouching is done.

          Cheers,
          Leo

  - subject: Invoice 2038
    with: Dev Shah <dev@lumen.example>
    emails:
      - daysAgo: 6
        ago: 1h12m
        sent: true
        attachments: [Invoice-2038.pdf]
        text: |
          Hi Dev,

          I’m closing our books for the month and phase 1 is the last open item. Has invoice 2038 been approved? I’ve attached it again so it’s easy to find.

          Warmly,
          Mara
      - daysAgo: 6
        ago: 1h11m
        headers: { Auto-Submitted: auto-replied }
        text: |
          Thank you for your email. I’m out of the office until Monday. I’ll read your message when I’m back.

          Dev Shah
          Finance, Lumen

  - subject: Paper for the Lumen brochure
    with: Harbor Print <orders@harborprint.example>
    emails:
      - daysAgo: 3
        ago: 35m
        sent: true
        text: |
          Hi Owen,

          We’re planning 800 copies of a 24-page brochure on 150 gsm natural white. Do you stock the uncoated paper?

          Warmly,
          Mara

  - subject: ロゴデザインの最終確認
    with: 田中 優希 <yuki@hoshino-tea.example>
    emails:
      - daysAgo: 4
        ago: 6h
        sent: true
        text: |
          田中様

          いつもお世話になっております。
          ロゴデザインの修正案を三点ご用意しました。茶葉の線を少し細くしております。

          よろしくお願いいたします。
          Mara
      - ago: 5h20m
        unread: true
        text: |
          Mara様

          いつもお世話になっております。
          社内会議でロゴはB案に決まりました。落ち着いた緑色が、社長にもとても好評でした。
          春の新茶のパッケージから使用する予定です。

          今後ともよろしくお願いいたします。
          星野茶園 田中優希

  - subject: تصميم شعار مكتبة الواحة
    with: ليلى حداد <layla@alwaha-books.example>
    emails:
      - daysAgo: 2
        ago: 4h
        unread: true
        text: |
          مرحبًا مارا،

          نبحث عن شعار جديد لمكتبتنا بالعربية والإنجليزية. سنفتتح فرعنا الثاني في الربيع، وقد أعجبتنا أعمالكم كثيرًا.

          هل يمكنكم إرسال عرض سعر للمشروع؟

          مع أطيب التحيات،
          ليلى حداد

  - subject: Etiquetas para la nueva cosecha
    with: Lucía Herrera <lucia@bodega-herrera.example>
    emails:
      - daysAgo: 9
        ago: 2h
        text: |
          Hola, Mara:

          Ya tenemos el texto legal de las tres etiquetas. ¿Podrías enviar los diseños finales a la imprenta?

          Un saludo,
          Lucía
      - daysAgo: 8
        ago: 5h
        sent: true
        text: |
          Hola, Lucía:

          Acabo de enviar los tres diseños a la imprenta. Las pruebas tardan una semana.

          Un abrazo,
          Mara
      - daysAgo: 1
        ago: 6h
        text: |
          Hola, Mara:

          Las etiquetas llegaron y han quedado preciosas. El relieve dorado se ve aún mejor que en el diseño. Os mandamos una caja para todo el equipo.

          Un abrazo,
          Lucía

  - subject: Hours for last month
    with: Theo Ortiz <theo@studio.example>
    emails:
      - daysAgo: 2
        ago: 1h
        attachments: [Studio-hours.csv]
        text: |
          Hey Mara,

          We logged 212 hours, 9 under budget. Lumen took the most, as expected. The report has the split by project.

          Theo

  - subject: Priya commented on “Packaging v3”
    with: Canvasly <notifications@canvasly.example>
    emails:
      - daysAgo: 1
        ago: 3h15m
        headers: { Auto-Submitted: auto-generated }
        text: |
          Priya likes the darker green on the lid.

          Open the board: https://canvasly.example/boards/packaging-v3

  - subject: Speaking at Form & Field
    with: Hannah Weiss <hannah@formandfield.example>
    archived: true
    emails:
      - daysAgo: 19
        text: |
          Hi Mara,

          We’d love to have you on the main stage this year. Would you give a 30-minute talk on designing for two scripts at once?

          Best,
          Hannah
      - daysAgo: 18
        sent: true
        text: |
          Hi Hannah,

          What a lovely invitation! Count me in. I’ll send a title and a short bio next week.

          Warmly,
          Mara

  - subject: Phase 1 wrap-up
    with: Priya Nair <priya@lumen.example>
    archived: true
    emails:
      - daysAgo: 24
        text: |
          Hi Mara,

          The whole team loves the new wordmark. We’ll take phase 2 to the board next month.

          Priya
      - daysAgo: 23
        sent: true
        text: |
          Hi Priya,

          That made our day! The final files are in your shared folder. Shout if anything is missing.

          Warmly,
          Mara
