ALTER TABLE "notifications" DROP CONSTRAINT "notifications_user_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;