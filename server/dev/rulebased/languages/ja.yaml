matchesSubstrings: true
keywords:
  greeting: [様, さん, こんにちは, 各位, 拝啓]
  closing: [よろしくお願い, 敬具]
  courtesy: [お世話になって, お疲れ様, お元気ですか, ありがとうござい, よろしくお願い, 配信停止]
  request: [ください, ますか, でしょうか, ですか, いただけると]
  deadline: [本日, 今日, 明日, 今週, までに, 期限, 締め切り]
  urgent: [至急, 緊急, 未払い]
  finance: [請求, 支払, 振込, 領収, 返金, 入金]
  notification: [配送, 発送, 注文, パスワード, 予約]
  personal: [週末, 誕生日, 家族, 旅行, 夕食]
  work: [会議, 打ち合わせ, 見積, 契約, 資料, デザイン, 納品, ロゴ, 案件]
reasons:
  urgent: 至急の対応を求めています。
  deadline: 期限付きの依頼があります。
  known: やり取りのある相手が返信を待っています。
  question: 質問がありますが、期限はありません。
  information: 返信の必要はありません。
  automatic: 定型の自動送信メールです。
  bulk: 一斉配信のメールです。
greeting: '[name]様'
anonymousGreeting: 'ご担当者様'
closing: 'よろしくお願いいたします。'
confirmation: 承知いたしました。その内容で進めさせていただきます。
replies:
  - { label: 承諾する, text: 'ご連絡ありがとうございます。[answers]' }
  - { label: 詳細を聞く, text: 'ご連絡ありがとうございます。お返事の前に、もう少し詳しく教えていただけますか。' }
  - { label: 時間をもらう, text: 'ご連絡ありがとうございます。確認のうえ、一両日中にお返事いたします。' }
acknowledgements:
  - { label: お礼, text: 'お知らせいただき、ありがとうございます。' }
  - { label: 次の対応を聞く, text: 'ご連絡ありがとうございます。こちらで対応すべきことはございますか。' }
  - { label: 後で返信, text: '拝受しました。内容を確認して、改めてご連絡いたします。' }
nudges:
  - { label: 丁寧に, text: '先日のメールについて、その後いかがでしょうか。[question]' }
  - { label: 率直に, text: '進行のため、本日中にお返事をいただけますと幸いです。[question]' }
  - { label: 電話を提案, text: '念のため再度ご連絡いたします。[question]お電話でも構いません。' }
drafts:
  - { label: 簡潔に, text: '[instruction]' }
  - { label: 親しみを込めて, text: 'いつもありがとうございます。[instruction]' }
  - { label: 改まって, text: 'いつもお世話になっております。[instruction]ご不明な点がございましたらお知らせください。' }
