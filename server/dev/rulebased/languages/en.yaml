keywords:
  greeting: [hi, hello, hey, dear, good morning, good afternoon, good evening, greetings]
  closing: [best, regards, kind regards, warm regards, warmly, cheers, sincerely, thanks, thank you, many thanks,
    love, yours, talk soon, all the best, take care]
  courtesy: [hope you, hope all, hope this, how are you, how have you been, thanks for, thank you for,
    thanks so much, any questions, in your browser, unsubscribe, do not reply, sent from my]
  request: [please, can you, could you, would you, let me know, let us know, i need you to, we need your,
    i need your, get back to me, send me, call me]
  deadline: [today, tonight, tomorrow, deadline, this week, end of day, monday, tuesday, wednesday, thursday, friday,
    saturday, sunday]
  urgent: [urgent*, asap, immediately, overdue, action required, final notice, suspicious, payment failed]
  finance: [invoice*, receipt*, payment*, refund*, statement, bank, tax, vat, charged, billing, bill, paid, payout,
    balance, premium]
  notification: [delivery, delivered, shipped, parcel, order, sign in, password, verify, reminder, confirmed, alert,
    commented, backup]
  personal: [weekend, dinner, birthday, family, mum, mom, dad, love, party, wedding, trip, hike, recipe, kids,
    vacation, drinks, garden, movie]
  work: [project*, meeting*, client*, contract*, quote*, scope, proposal*, deadline, review*, draft*, design*, team,
    budget, proof*, print*, reprint, workshop, agenda, report*, brand*, logo*, launch, schedule, file*, portfolio,
    slides, office, order]
reasons:
  urgent: It says that it is urgent.
  deadline: It asks you for something by a set time.
  known: Someone you have written to is waiting for your answer.
  question: It asks a question, but names no deadline.
  information: Nothing in it needs an answer from you.
  automatic: It is a routine automatic message.
  bulk: It was sent to a mailing list.
greeting: 'Hi [name],'
anonymousGreeting: 'Hello,'
closing: 'Best,'
confirmation: Yes, that works for me.
answerRules:
  - { pattern: '(?i)^(?:can|could|would|will) you (?:please )?(.+?)(?:,? please)?\?$', replacement: 'I can $1.' }
  - { pattern: '(?i)^(?:can|could) we (.+)\?$', replacement: 'We can $1.' }
  - { pattern: '(?i)^(?:shall|should) we (.+)\?$', replacement: 'Yes, let’s $1.' }
  - { pattern: '(?i)^(?:can|could|may) I (.+)\?$', replacement: 'You’re welcome to $1.' }
  - { pattern: '(?i)^(?:does|would) (.+) (?:work|work for you|suit you)\?$', replacement: '$1 works well.' }
  - { pattern: '(?i)^are you (.+)\?$', replacement: 'Yes, I’m $1.' }
  - { pattern: '(?i)^do you (.+)\?$', replacement: 'Yes, I $1.' }
  - { pattern: '(?i)^please (.+)\.$', replacement: 'I’ll $1.' }
instructionRules:
  - { pattern: '(?i)^(?:say|write|reply|tell \S+|let \S+ know)(?: that)? (.+)', replacement: '$1' }
  - { pattern: '(?i)^ask(?: \S+)? (?:if|whether) (?:he|she|they) (?:is|are) (.+?)\??$', replacement: 'Are you $1?' }
  - { pattern: '(?i)^ask(?: \S+)? (?:if|whether) (?:he|she|they) (?:can|could) (.+?)\??$', replacement: 'Could you $1?' }
  - { pattern: '(?i)^ask(?: \S+)? (?:if|whether) (.+?)\??$', replacement: 'Could you let me know if $1?' }
  - { pattern: '(?i)^ask(?: \S+)? for (.+?)\??$', replacement: 'Could I ask you for $1?' }
  - { pattern: '(?i)^ask(?: \S+)? to (.+?)\??$', replacement: 'Could you $1?' }
  - { pattern: '(?i)^ask(?: \S+)? (about|when|where|what|how|why) (.+?)\??$', replacement: 'Could you tell me $1 $2?' }
  - { pattern: '(?i)^thank \S+ for (.+)', replacement: 'Thank you for $1' }
  - { pattern: '(?i)^invite \S+ (.+)', replacement: 'I’d like to invite you $1' }
  - { pattern: '(?i)^(?:suggest|propose) (.+)', replacement: 'I’d like to suggest $1' }
  - { pattern: '(?i)^offer (.+)', replacement: 'I can offer $1' }
  - { pattern: '(?i)^confirm (.+)', replacement: 'I’m happy to confirm $1' }
  - { pattern: '(?i)^(?:politely )?decline\b.*', replacement: 'I’m afraid I have to decline this time' }
pronouns: { me: you, us: you, my: your, our: your, your: my, yours: mine }
replies:
  - { label: Agree, text: 'Thanks for your note. [answers]' }
  - { label: Ask first, text: 'Thanks for this. Before I confirm, could you tell me a little more about what you have in mind?' }
  - { label: Ask for time, text: 'Thank you! I need to check a few things first. Could I get back to you in a day or two?' }
acknowledgements:
  - { label: Say thanks, text: 'Thanks for letting me know, much appreciated.' }
  - { label: Ask what’s next, text: 'Thanks for the update. Is there anything you need from me?' }
  - { label: Reply later, text: 'Got it. I’ll take a proper look and get back to you soon.' }
nudges:
  - { label: Gentle, text: 'Just checking in on my last email. [question] No rush if you’re still looking into it.' }
  - { label: Direct, text: 'I still need your answer to move ahead. [question] Could you let me know today?' }
  - { label: Offer a call, text: 'I’m following up in case my email got buried. [question] Happy to have a quick call if that’s easier.' }
drafts:
  - { label: Brief, text: '[instruction]' }
  - { label: Friendly, text: 'I hope your week is going well. [instruction] Thanks so much!' }
  - { label: Formal, text: '[instruction] Please let me know if you would like to discuss this further.' }
