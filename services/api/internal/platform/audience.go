package platform

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/database"
	"sahar/api/internal/realtime"
)

// GroupAudience is the recipients of one group's events.
type GroupAudience struct {
	GroupID   uuid.UUID
	MemberIDs []uuid.UUID `gorm:"serializer:json;column:member_ids"`
}

// ListGroupAudiences returns the members of each group that userID belongs to.
func ListGroupAudiences(db *gorm.DB, userID uuid.UUID) ([]GroupAudience, error) {
	return database.QueryRows[GroupAudience](db, `
		SELECT group_id, json_agg(member.user_id) AS member_ids
		FROM group_members own JOIN group_members member USING (group_id)
		WHERE own.user_id = ? GROUP BY group_id`, userID)
}

// Audience is everyone whose screens show one user.
type Audience struct {
	// CircleIDs holds friends and the other side of each friend request.
	CircleIDs []uuid.UUID
	Groups    []GroupAudience
}

// LoadAudience returns the audience of userID.
func LoadAudience(db *gorm.DB, userID uuid.UUID) (audience Audience, err error) {
	audience.CircleIDs, err = database.QueryRows[uuid.UUID](db, `
		SELECT friend_id FROM friendships WHERE user_id = @userID
		UNION SELECT addressee_id FROM friend_requests WHERE requester_id = @userID AND declined_at IS NULL
		UNION SELECT requester_id FROM friend_requests WHERE addressee_id = @userID AND NOT is_canceled`,
		database.Params{"userID": userID})
	if err != nil {
		return audience, err
	}
	audience.Groups, err = ListGroupAudiences(db, userID)
	return audience, err
}

// PublishChange tells the audience to refetch the circle and the groups.
func (a Audience) PublishChange(hub *realtime.Hub) {
	hub.Publish(CircleChanged, a.CircleIDs...)
	for _, group := range a.Groups {
		hub.Publish(NewGroupChanged(group.GroupID), group.MemberIDs...)
	}
}
