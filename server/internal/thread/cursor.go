package thread

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

const cursorSeparator = "_"

// encodeCursor returns the sort key of a page's last thread, so that new mail does not shift later pages.
func encodeCursor(thread model.Thread) string {
	return thread.ListedAt.UTC().Format(time.RFC3339Nano) + cursorSeparator + thread.ID.String()
}

func decodeCursor(cursor string) (listedAt time.Time, threadID uuid.UUID, err error) {
	encodedTime, encodedID, _ := strings.Cut(cursor, cursorSeparator)
	listedAt, timeErr := time.Parse(time.RFC3339Nano, encodedTime)
	threadID, idErr := uuid.Parse(encodedID)
	if timeErr != nil || idErr != nil {
		return time.Time{}, uuid.Nil, apperror.NewInvalidField("cursor", api.ErrorCodeInvalidValue, "expected the nextCursor of a previous page")
	}
	return listedAt, threadID, nil
}
