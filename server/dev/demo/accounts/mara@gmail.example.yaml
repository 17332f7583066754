name: Mara Keller
conversations:
  - subject: Birthday dinner for Jo
    with: Nina Castillo <nina@castillo.example>
    emails:
      - ago: 2h5m
        unread: true
        text: |
          Hi Mara,

          I’ve booked a table for Jo’s birthday. It’s a surprise, so not a word. Are you free on Friday at 7?

          Love,
          Nina

  - subject: Your library books are due soon
    with: City Library <no-reply@citylibrary.example>
    emails:
      - daysAgo: 1
        ago: 4h
        headers: { Auto-Submitted: auto-generated }
        text: |
          Two books are due back in three days. You can renew them at https://citylibrary.example/loans

  - subject: New evening classes
    with: Clay Collective <studio@claycollective.example>
    emails:
      - daysAgo: 3
        headers: { List-Unsubscribe: '<https://claycollective.example/unsubscribe/77b1>' }
        text: |
          Wheel throwing returns on Tuesday evenings. There are eight places, and clay and firing are included.
