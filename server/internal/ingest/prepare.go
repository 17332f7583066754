package ingest

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"dunlin/server/api"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/mail/mime"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
	"dunlin/server/internal/platform/storage"
	"dunlin/server/internal/search"
)

// NoticeHeadersOnly marks a message of Trash or Junk, whose body is downloaded when it leaves them.
const NoticeHeadersOnly = string(api.MessageNoticeHeadersOnly)

const (
	prepareConcurrency = 8
	// maxClockSkew is how far ahead of its arrival a message's date may be.
	maxClockSkew = 15 * time.Minute
	// minValidYear rejects the dates of unset clocks, which count from 1970 or 1980.
	minValidYear = 1981
)

// FetchedMessage is a download from the provider.
type FetchedMessage struct {
	imap.Message
	// Notice is set when Content holds only the header, and says why.
	Notice string
}

// Batch holds parsed messages whose attachments are in S3, oldest first.
type Batch struct {
	mailboxID uuid.UUID
	isBacklog bool
	messages  []*preparedMessage
}

type preparedMessage struct {
	model.Message
	searchDocument string
	role           imap.Role
	// receivedAt is when the provider received the message.
	receivedAt time.Time
	// location is nil for our own message, of which the provider has no copy yet.
	location *Location
}

func (message *preparedMessage) isIncoming() bool { return message.Direction == model.DirectionIn }

// PrepareBatch does the part of storing that needs no lock, so it can overlap the StoreBatch of an
// earlier batch. isBacklog says that the messages were at the provider before it was connected.
func (service *Service) PrepareBatch(ctx context.Context, source IMAPMailbox, fetched []FetchedMessage, isBacklog bool) (Batch, error) {
	slices.SortFunc(fetched, func(left, right FetchedMessage) int { return cmp.Compare(left.UID, right.UID) })
	batch := Batch{mailboxID: source.MailboxID, isBacklog: isBacklog, messages: make([]*preparedMessage, len(fetched))}
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(prepareConcurrency)
	for index, message := range fetched {
		// IDs ascend with the UIDs, which orders the messages that have the same date.
		messageID := model.NewID()
		group.Go(func() error {
			prepared, err := service.prepareMessage(ctx, source.MailboxID, messageID, message)
			prepared.role, prepared.location = source.Role, new(newLocation(source, message.Message))
			batch.messages[index] = &prepared
			return err
		})
	}
	return batch, group.Wait()
}

func (service *Service) prepareMessage(ctx context.Context, mailboxID, messageID uuid.UUID, fetched FetchedMessage) (preparedMessage, error) {
	parsed := parseMessage(fetched)
	now := service.Clock.Now().UTC()

	message := convertMessage(parsed)
	message.ID, message.MailboxID = messageID, mailboxID
	message.ContentHash, message.HeaderHash = hashContent(mailboxID, fetched.Content), hashHeader(mailboxID, fetched.Content)
	message.Size, message.IsRead = fetched.Size, fetched.IsSeen
	message.SentAt, message.CreatedAt = chooseSentAt(parsed.Date, fetched.ReceivedAt, now), now

	for index, attachment := range parsed.Attachments {
		// The key derives from the content, so a repeated upload leaves no second object.
		key := fmt.Sprintf("%s%x/%d", storage.GetMailboxPrefix(mailboxID), message.ContentHash, index)
		if err := service.Storage.PutObject(ctx, key, bytes.NewReader(attachment.Content)); err != nil {
			return preparedMessage{}, err
		}
		message.Attachments = append(message.Attachments, model.Attachment{
			ID: model.NewID(), PartIndex: index, StorageKey: key, Size: int64(len(attachment.Content)),
			Name: attachment.Name, Mime: attachment.Mime, ContentID: attachment.ContentID, IsInline: attachment.IsInline,
		})
	}
	return preparedMessage{Message: message, searchDocument: search.BuildDocument(parsed), receivedAt: fetched.ReceivedAt}, nil
}

func parseMessage(fetched FetchedMessage) mime.Message {
	if fetched.Notice == "" && len(fetched.Content) > 0 {
		return mime.Parse(fetched.Content)
	}
	parsed := mime.ParseHeader(fetched.Content)
	parsed.Notice = cmp.Or(fetched.Notice, mime.NoticeUnparsable)
	return parsed
}

func convertMessage(parsed mime.Message) model.Message {
	convertAddress := func(address mail.Address) model.Address { return model.Address(address) }
	return model.Message{
		ProviderMessageID:      parsed.MessageID,
		AlternateMessageIDs:    parsed.AlternateMessageIDs,
		ReferencedMessageIDs:   parsed.ReferencedMessageIDs,
		Sender:                 convertAddress(parsed.From),
		ToRecipients:           sliceutil.Map(parsed.To, convertAddress),
		CcRecipients:           sliceutil.Map(parsed.Cc, convertAddress),
		ReplyTo:                sliceutil.Map(parsed.ReplyTo, convertAddress),
		Subject:                parsed.Subject,
		Snippet:                parsed.Snippet,
		BodyText:               parsed.BodyText,
		BodyHTML:               parsed.BodyHTML,
		Notice:                 parsed.Notice,
		IsAutomatic:            parsed.IsAutomatic,
		IsBulk:                 parsed.IsBulk,
		BouncedRecipients:      parsed.BouncedRecipients,
		UnsubscribeURL:         parsed.UnsubscribeURL,
		HasOneClickUnsubscribe: parsed.HasOneClickUnsubscribe,
	}
}

// chooseSentAt keeps a missing or absurd date from pinning a thread to either end of a list.
func chooseSentAt(headerDate, receivedAt, now time.Time) time.Time {
	isPlausible := func(date, latest time.Time) bool {
		return date.Year() >= minValidYear && !date.After(latest.Add(maxClockSkew))
	}
	if !isPlausible(receivedAt, now) {
		receivedAt = now
	}
	if isPlausible(headerDate, receivedAt) {
		return headerDate.UTC()
	}
	return receivedAt.UTC()
}
