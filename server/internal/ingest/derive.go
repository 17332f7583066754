package ingest

import (
	"cmp"
	"slices"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

const (
	// maxListedParticipants bounds model.Thread.Participants, which every list response carries.
	maxListedParticipants = 20
	// maxCoRecipients bounds the participant rows for people who only received the same mail as the user.
	maxCoRecipients = 50
)

// deriveThreadFields takes the thread's messages oldest first.
func deriveThreadFields(thread *model.Thread, messages []messageSummary) {
	if status := deriveStatus(messages, thread.Status); status != model.ThreadStatusOpen || thread.Status != model.ThreadStatusSnoozed {
		thread.Status, thread.SnoozeUntil = status, nil
	}
	thread.MessageCount = len(messages)

	// Spam that cites a thread must not become what its row shows.
	if !rolesByStatus[thread.Status].IsDiscarded() {
		messages = filterOrKeepAll(messages, func(message messageSummary) bool {
			return message.impliesStatus(thread.Status) || !message.hasRole(imap.RoleTrash, imap.RoleJunk)
		})
	}
	newest := messages[len(messages)-1]
	thread.LastMessageID, thread.LastMessageAt, thread.Snippet = newest.ID, newest.SentAt, newest.Snippet
	thread.IsLastMessageOutgoing = !newest.isIncoming()
	thread.Correspondent = findCorrespondent(messages)
	thread.Participants = listParticipants(messages)

	thread.Subject, thread.HasAttachments, thread.HasOutgoing = "", false, false
	for _, message := range messages {
		thread.Subject = cmp.Or(thread.Subject, message.Subject)
		thread.HasAttachments = thread.HasAttachments || message.HasAttachments
		thread.HasOutgoing = thread.HasOutgoing || !message.isIncoming()
	}
	thread.IsRead = !slices.ContainsFunc(selectListedMessages(messages, thread.Status), func(message messageSummary) bool {
		return !message.IsRead
	})
}

// deriveStatus never returns snoozed, which the provider knows nothing about.
func deriveStatus(messages []messageSummary, currentStatus model.ThreadStatus) model.ThreadStatus {
	for _, status := range []model.ThreadStatus{
		model.ThreadStatusOpen, model.ThreadStatusArchived, model.ThreadStatusSpam, model.ThreadStatusTrashed,
	} {
		if slices.ContainsFunc(messages, func(message messageSummary) bool { return message.impliesStatus(status) }) {
			return status
		}
	}
	// Providers empty Trash and Junk, which must not bring their mail back.
	isExpunged := func(message messageSummary) bool { return len(message.Roles) == 0 }
	if rolesByStatus[currentStatus].IsDiscarded() && slices.ContainsFunc(messages, isExpunged) {
		return currentStatus
	}
	return model.ThreadStatusArchived
}

// impliesStatus reports whether the message is where the mail of a thread with status belongs.
func (message messageSummary) impliesStatus(status model.ThreadStatus) bool {
	if status != model.ThreadStatusArchived {
		return message.hasRole(rolesByStatus[status])
	}
	// Gmail keeps sent mail in All Mail too, whatever happens to the rest of its thread.
	return message.hasRole(imap.RoleArchive, imap.RoleCustom) || message.hasRole(imap.RoleAllMail) && !message.hasRole(imap.RoleSent)
}

// selectListedMessages returns the messages that give a thread its status. A thread with none, such as
// one that is only in Sent, is represented by one message.
func selectListedMessages(messages []messageSummary, status model.ThreadStatus) []messageSummary {
	if listed := sliceutil.Filter(messages, func(message messageSummary) bool { return message.impliesStatus(status) }); listed != nil {
		return listed
	}
	return []messageSummary{findRepresentative(messages)}
}

// findRepresentative returns the newest incoming message, or else the newest message.
func findRepresentative(messages []messageSummary) messageSummary {
	for _, message := range slices.Backward(messages) {
		if message.isIncoming() {
			return message
		}
	}
	return messages[len(messages)-1]
}

func findCorrespondent(messages []messageSummary) model.Address {
	message := findRepresentative(messages)
	if message.isIncoming() || len(message.Recipients) == 0 {
		return message.Sender
	}
	return message.Recipients[0]
}

func (message messageSummary) listAddresses() []model.Address {
	addresses := append([]model.Address{message.Sender}, message.Recipients...)
	return slices.DeleteFunc(addresses, func(address model.Address) bool { return address.Address == "" })
}

func listParticipants(messages []messageSummary) model.List[model.Address] {
	participants := model.List[model.Address]{}
	for _, message := range messages {
		for _, address := range message.listAddresses() {
			index := slices.IndexFunc(participants, func(other model.Address) bool { return other.Address == address.Address })
			if index >= 0 {
				participants[index].Name = cmp.Or(participants[index].Name, address.Name)
			} else if len(participants) < maxListedParticipants {
				participants = append(participants, address)
			}
		}
	}
	return participants
}

// deriveParticipants returns the other parties to the messages of one thread.
func deriveParticipants(mailbox model.Mailbox, messages []messageSummary) []*model.ThreadParticipant {
	var participants []*model.ThreadParticipant
	participantsByAddress := map[string]*model.ThreadParticipant{}
	for _, message := range messages {
		for _, address := range message.listAddresses() {
			isSender := address == message.Sender
			if mailbox.HasAddress(address.Address) || isSender && !message.isIncoming() {
				continue
			}
			participant := participantsByAddress[address.Address]
			if participant == nil {
				if message.isIncoming() && !isSender && len(participants) >= maxCoRecipients {
					continue
				}
				participant = &model.ThreadParticipant{
					ThreadID: message.ThreadID, MailboxID: mailbox.ID, Address: address.Address, FirstSeenAt: message.SentAt,
				}
				participantsByAddress[address.Address] = participant
				participants = append(participants, participant)
			}
			// What people call themselves outranks what others call them.
			if isSender || participant.Name == "" {
				participant.Name = cmp.Or(address.Name, participant.Name)
			}
			participant.IsWrittenTo = participant.IsWrittenTo || !message.isIncoming()
			participant.LastSeenAt = message.SentAt
		}
	}
	return participants
}

// filterOrKeepAll is sliceutil.Filter, except that it returns all items when it would return none.
func filterOrKeepAll[Item any](items []Item, isKept func(Item) bool) []Item {
	if kept := sliceutil.Filter(items, isKept); kept != nil {
		return kept
	}
	return items
}
