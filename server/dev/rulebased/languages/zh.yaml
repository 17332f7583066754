matchesSubstrings: true
keywords:
  greeting: [你好, 您好, 尊敬的, 亲爱的]
  closing: [此致, 祝好, 谢谢, 顺祝]
  courtesy: [最近好吗, 感谢您的, 退订]
  request: [请您, 请你, 请在, 请问, 麻烦, 能否]
  deadline: [今天, 明天, 本周, 之前, 截止]
  urgent: [紧急, 尽快, 逾期]
  finance: [发票, 付款, 账单, 退款, 转账, 收据]
  notification: [快递, 发货, 订单, 密码, 提醒]
  personal: [周末, 生日, 家人, 旅行, 晚饭]
  work: [项目, 会议, 客户, 报价, 合同, 设计, 报告]
reasons:
  urgent: 邮件表示事情紧急。
  deadline: 邮件中有带期限的请求。
  known: 有往来的联系人正在等待回复。
  question: 邮件提出了问题，但没有期限。
  information: 无需回复。
  automatic: 这是常规的自动邮件。
  bulk: 这是群发邮件。
greeting: '[name]，您好：'
anonymousGreeting: '您好：'
closing: '祝好'
confirmation: 好的，没有问题。
replies:
  - { label: 同意, text: '感谢来信。[answers]' }
  - { label: 先询问, text: '感谢来信。确认之前，能否再提供一些细节？' }
  - { label: 稍后答复, text: '谢谢！我需要先核实一下，一两天内给您答复。' }
acknowledgements:
  - { label: 致谢, text: '非常感谢您的告知。' }
  - { label: 询问下一步, text: '感谢告知。还有什么需要我做的吗？' }
  - { label: 稍后回复, text: '已收到，我仔细看过后再回复您。' }
nudges:
  - { label: 委婉, text: '想跟进一下我的上一封邮件。[question]' }
  - { label: 直接, text: '我需要您的答复才能继续。[question]今天可以回复吗？' }
  - { label: 提议通话, text: '担心您没有看到我的邮件。[question]电话沟通也可以。' }
drafts:
  - { label: 简短, text: '[instruction]' }
  - { label: 亲切, text: '希望您一切顺利。[instruction]非常感谢！' }
  - { label: 正式, text: '[instruction]如有疑问，欢迎随时联系。' }
