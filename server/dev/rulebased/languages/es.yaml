keywords:
  greeting: [hola, buenos días, buenas tardes, estimad*, querid*]
  closing: [saludos, un saludo, un abrazo, atentamente, gracias, besos, hasta pronto]
  courtesy: [espero que, cómo estás, qué tal, gracias por, darse de baja]
  request: [por favor, podrías, avísame, necesito que]
  deadline: [hoy, mañana, plazo, esta semana, lunes, martes, miércoles, jueves, viernes, sábado, domingo]
  urgent: [urgente*, inmediatamente, vencid*, cuanto antes]
  finance: [factura*, pago*, reembolso*, transferencia, banco, impuesto*, recibo]
  notification: [entrega, paquete, pedido, contraseña, recordatorio, confirmación]
  personal: [fin de semana, cumpleaños, familia, mamá, papá, vacaciones, cena, besos, boda]
  work: [proyecto*, reunión, cliente*, presupuesto*, contrato*, equipo, diseño*, etiqueta*, logo*, imprenta]
reasons:
  urgent: El mensaje dice que es urgente.
  deadline: Pide algo con una fecha límite.
  known: Un contacto conocido espera tu respuesta.
  question: Hace una pregunta, sin fecha límite.
  information: No necesita respuesta.
  automatic: Es un mensaje automático habitual.
  bulk: Se envió a una lista de correo.
greeting: 'Hola, [name]:'
anonymousGreeting: 'Hola:'
closing: 'Un saludo,'
confirmation: Sí, me parece perfecto.
replies:
  - { label: Aceptar, text: 'Gracias por tu mensaje. [answers]' }
  - { label: Preguntar antes, text: 'Gracias por escribir. Antes de confirmar, ¿podrías darme algún detalle más?' }
  - { label: Pedir tiempo, text: '¡Gracias! Tengo que revisar un par de cosas y te respondo en uno o dos días.' }
acknowledgements:
  - { label: Agradecer, text: 'Muchas gracias por avisarme.' }
  - { label: Ofrecer ayuda, text: 'Gracias por las novedades. ¿Necesitas algo de mi parte?' }
  - { label: Responder luego, text: 'Recibido. Lo miro con calma y te escribo pronto.' }
nudges:
  - { label: Amable, text: 'Solo quería retomar mi último correo. [question]' }
  - { label: Directo, text: 'Necesito tu respuesta para avanzar. [question] ¿Podrías decírmelo hoy?' }
  - { label: Proponer llamada, text: 'Quizá mi correo se haya traspapelado. [question] Si lo prefieres, hablamos por teléfono.' }
drafts:
  - { label: Breve, text: '[instruction]' }
  - { label: Cercano, text: 'Espero que vaya todo bien. [instruction] ¡Muchas gracias!' }
  - { label: Formal, text: '[instruction] Quedo a tu disposición para cualquier consulta.' }
