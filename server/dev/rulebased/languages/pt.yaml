keywords:
  greeting: [olá, oi, bom dia, boa tarde, prezad*, caro, cara]
  closing: [abraço*, um abraço, atenciosamente, cumprimentos, obrigad*, beijos, até breve]
  courtesy: [espero que, tudo bem, obrigado por, obrigada por]
  request: [por favor, poderia, me avise, preciso que]
  deadline: [hoje, amanhã, prazo, esta semana, feira, sábado, domingo]
  urgent: [urgente*, imediatamente, vencid*]
  finance: [fatura*, pagamento*, reembolso*, transferência, banco, imposto*, recibo, boleto]
  notification: [entrega, encomenda, pedido, senha, lembrete, confirmação]
  personal: [fim de semana, aniversário, família, mãe, pai, férias, jantar, beijos]
  work: [projeto*, reunião, cliente*, orçamento*, contrato*, equipe, equipa, logo*, ilustraç*]
reasons:
  urgent: A mensagem diz que é urgente.
  deadline: Pede algo com prazo.
  known: Um contato conhecido aguarda resposta.
  question: Faz uma pergunta, sem prazo.
  information: Não precisa de resposta.
  automatic: É uma mensagem automática de rotina.
  bulk: Foi enviada a uma lista de e-mails.
greeting: 'Olá, [name],'
anonymousGreeting: 'Olá,'
closing: 'Um abraço,'
confirmation: Sim, por mim está ótimo.
replies:
  - { label: Aceitar, text: 'Agradeço a mensagem. [answers]' }
  - { label: Perguntar antes, text: 'Agradeço a mensagem. Antes de confirmar, poderia dar mais alguns detalhes?' }
  - { label: Pedir tempo, text: 'Preciso verificar algumas coisas e respondo em um ou dois dias.' }
acknowledgements:
  - { label: Agradecer, text: 'Agradeço muito o aviso.' }
  - { label: Oferecer ajuda, text: 'Agradeço as novidades. Precisa de algo da minha parte?' }
  - { label: Responder depois, text: 'Recebido. Vou ver com calma e respondo em breve.' }
nudges:
  - { label: Gentil, text: 'Queria retomar o meu último e-mail. [question]' }
  - { label: Direto, text: 'Preciso da sua resposta para avançar. [question] Seria possível hoje?' }
  - { label: Propor chamada, text: 'Talvez o meu e-mail tenha passado despercebido. [question] Se preferir, falamos por telefone.' }
drafts:
  - { label: Breve, text: '[instruction]' }
  - { label: Cordial, text: 'Espero que esteja tudo bem. [instruction] Agradeço desde já!' }
  - { label: Formal, text: '[instruction] Fico à disposição para qualquer esclarecimento.' }
