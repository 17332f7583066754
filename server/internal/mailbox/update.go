package mailbox

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"dunlin/server/api"
	"dunlin/server/internal/input"
	"dunlin/server/internal/model"
)

// UpdateMailbox changes the fields that update has.
func (service *Service) UpdateMailbox(ctx context.Context, userID, mailboxID uuid.UUID, update api.MailboxUpdate) (View, error) {
	mailbox, err := findManagedMailbox(service.DB.WithContext(ctx), userID, mailboxID)
	if err != nil {
		return View{}, err
	}
	columns, err := buildColumnUpdates(mailbox, update)
	if err != nil {
		return View{}, err
	}
	if err := service.DB.WithContext(ctx).Model(&mailbox).Updates(columns).Error; err != nil {
		return View{}, fmt.Errorf("update mailbox %s: %w", mailboxID, err)
	}
	return service.publishChange(ctx, userID, mailboxID)
}

func buildColumnUpdates(mailbox model.Mailbox, update api.MailboxUpdate) (map[string]any, error) {
	columns := map[string]any{}
	var err error
	if update.Label != nil {
		if columns["label"], err = input.ParseName("label", *update.Label); err != nil {
			return nil, err
		}
	}
	if update.Aliases != nil {
		if columns["aliases"], err = parseAliases(mailbox, update.Aliases); err != nil {
			return nil, err
		}
	}
	if update.SenderName != nil {
		columns["sender_name"] = input.CollapseWhitespace(*update.SenderName)
	}
	if update.Signature != nil {
		columns["signature"] = strings.TrimSpace(*update.Signature)
	}
	if update.AIEnabled != nil {
		columns["ai_enabled"] = *update.AIEnabled
	}
	return columns, nil
}

func parseAliases(mailbox model.Mailbox, typedAliases []string) (model.List[string], error) {
	var aliases model.List[string]
	for _, typedAlias := range typedAliases {
		alias, err := input.ParseAddress("aliases", typedAlias)
		if err != nil {
			return nil, err
		}
		if alias != mailbox.Address && !slices.Contains(aliases, alias) {
			aliases = append(aliases, alias)
		}
	}
	return aliases, nil
}
