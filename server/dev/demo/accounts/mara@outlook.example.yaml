name: Mara Keller
conversations:
  - subject: Portfolio reviews at the art school
    with: Martin Osei <m.osei@artschool.example>
    emails:
      - ago: 3h30m
        unread: true
        text: |
          Dear Mara,

          Twelve students signed up for your portfolio review. That is four more than we planned for. Could you stay an extra hour on Wednesday?

          Kind regards,
          Martin Osei

  - subject: Payment for your guest lecture
    with: Art School Payroll <no-reply@artschool.example>
    emails:
      - daysAgo: 2
        ago: 2h
        headers: { Auto-Submitted: auto-generated }
        text: |
          Your fee of €350.00 is on its way. It should reach your bank within three working days.

  - subject: Ontwerp voor de tentoonstelling
    with: Sanne de Vries <sanne@museumkade.example>
    emails:
      - daysAgo: 4
        ago: 5h
        text: |
          Hoi Mara,

          Je affiche hangt nu overal in de stad. Het hele team is heel blij met het ontwerp.

          Groeten,
          Sanne
