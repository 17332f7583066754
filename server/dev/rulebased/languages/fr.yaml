keywords:
  greeting: [bonjour, bonsoir, salut, cher, chère, coucou, madame, monsieur]
  closing: [cordialement, bien cordialement, bien à vous, amitiés, bises, à bientôt, merci, bonne journée]
  courtesy: [j espère que, comment vas tu, comment allez vous, merci pour, désabonner]
  request: [merci de, pourriez vous, pouvez vous, peux tu, veuillez, s il vous plaît, s il te plaît]
  deadline: [aujourd hui, demain, cette semaine, lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche]
  urgent: [urgent*, immédiatement, impayé*, au plus vite]
  finance: [factur*, paiement*, rembours*, virement, banque, impôt*, relevé]
  notification: [livraison, colis, commande, mot de passe, rappel, confirmation]
  personal: [week end, anniversaire, famille, maman, papa, vacances, dîner, bises, mariage]
  work: [projet*, réunion*, client*, devis, contrat*, atelier*, équipe, maquette*, affiche*, logo*]
reasons:
  urgent: Le message se dit urgent.
  deadline: Il contient une demande avec une échéance.
  known: Un contact connu attend votre réponse.
  question: Il pose une question, sans échéance.
  information: Aucune réponse n’est attendue.
  automatic: C’est un message automatique courant.
  bulk: Il a été envoyé à une liste de diffusion.
greeting: 'Bonjour [name],'
anonymousGreeting: 'Bonjour,'
closing: 'Bien cordialement,'
confirmation: Oui, cela me convient très bien.
replies:
  - { label: Accepter, text: 'Merci pour votre message. [answers]' }
  - { label: Demander des détails, text: 'Merci pour votre message. Avant de confirmer, pourriez-vous m’en dire un peu plus ?' }
  - { label: Demander un délai, text: 'Merci ! Je dois d’abord vérifier quelques points et je reviens vers vous d’ici un jour ou deux.' }
acknowledgements:
  - { label: Remercier, text: 'Merci beaucoup pour cette information.' }
  - { label: Demander la suite, text: 'Merci pour ces nouvelles. Avez-vous besoin de quelque chose de ma part ?' }
  - { label: Répondre plus tard, text: 'Bien reçu. Je regarde cela et je reviens vers vous.' }
nudges:
  - { label: En douceur, text: 'Je me permets de revenir sur mon dernier message. [question]' }
  - { label: Direct, text: 'J’ai besoin de votre réponse pour avancer. [question] Est-ce possible aujourd’hui ?' }
  - { label: Proposer un appel, text: 'Mon message vous a peut-être échappé. [question] Nous pouvons aussi nous appeler.' }
drafts:
  - { label: Bref, text: '[instruction]' }
  - { label: Chaleureux, text: 'J’espère que vous allez bien. [instruction] Merci beaucoup !' }
  - { label: Formel, text: '[instruction] Je reste à votre disposition pour en discuter.' }
