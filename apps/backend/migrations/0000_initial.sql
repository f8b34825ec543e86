CREATE TABLE "code_requests" (
	"recipient" text NOT NULL,
	"client" text NOT NULL,
	"requested_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" text NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "social_links" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" text NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	CONSTRAINT "social_links_identity" UNIQUE("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"email" text,
	"nickname" text,
	"nickname_key" text,
	"language" text DEFAULT 'ko' NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"name" text,
	"image" text,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_nickname_key_unique" UNIQUE("nickname_key")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_prefs" (
	"user_id" text PRIMARY KEY NOT NULL,
	"interested_alerts" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" text NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "device_tokens_session_id_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "notice_reminders" (
	"user_id" text NOT NULL,
	"notice_no" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "notice_reminders_user_id_notice_no_pk" PRIMARY KEY("user_id","notice_no")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"user_id" text NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"round" integer NOT NULL,
	"type" text NOT NULL,
	"notice_no" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	CONSTRAINT "notifications_user_id_round_id_pk" PRIMARY KEY("user_id","round","id")
);
--> statement-breakpoint
CREATE TABLE "open_alert_round" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"number" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" text NOT NULL,
	"region_code" text NOT NULL,
	"kind" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "subscriptions_once" UNIQUE("user_id","region_code","kind")
);
--> statement-breakpoint
CREATE TABLE "animals" (
	"notice_no" text PRIMARY KEY NOT NULL,
	"provider_id" text NOT NULL,
	"display_notice_no" text NOT NULL,
	"kind" text NOT NULL,
	"breed" text NOT NULL,
	"breed_en" text,
	"colour" text NOT NULL,
	"colour_en" text,
	"sex" text NOT NULL,
	"neutered" text NOT NULL,
	"age_text" text NOT NULL,
	"birth_year" integer,
	"under_60_days" boolean NOT NULL,
	"weight_text" text NOT NULL,
	"weight_kg" double precision,
	"found_date" date NOT NULL,
	"found_place" text NOT NULL,
	"notice_start" date,
	"notice_end" date,
	"status" text NOT NULL,
	"other_outcome" text,
	"status_changes" jsonb NOT NULL,
	"special_marks" text NOT NULL,
	"vaccinations" text[] NOT NULL,
	"health_checks" text[] NOT NULL,
	"temperament" text NOT NULL,
	"health_notes" text NOT NULL,
	"photo_sources" text[] NOT NULL,
	"shelter_id" text NOT NULL,
	"shelter_name" text NOT NULL,
	"shelter_address" text NOT NULL,
	"shelter_phone" text,
	"region_code" text,
	"fingerprint" text NOT NULL,
	"first_revision" integer NOT NULL,
	"revision" integer NOT NULL,
	"former_sort_keys" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "animals_provider_id_unique" UNIQUE("provider_id")
);
--> statement-breakpoint
CREATE TABLE "regions" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"parent_code" text,
	"current" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shelters" (
	"id" text PRIMARY KEY NOT NULL,
	"listing" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"post_id" uuid NOT NULL,
	"user_id" text NOT NULL,
	CONSTRAINT "likes_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" text NOT NULL,
	"text" text NOT NULL,
	"linked_notice_no" text,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	CONSTRAINT "posts_counts" CHECK ("posts"."like_count" >= 0 and "posts"."comment_count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"post_id" uuid NOT NULL,
	"reporter_id" text NOT NULL,
	"reason" text NOT NULL,
	"dismissed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_post_id_reporter_id_pk" PRIMARY KEY("post_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"review_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" text,
	"post_id" uuid,
	"position" integer DEFAULT 0 NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"preview" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "uploads_review_id_unique" UNIQUE("review_id")
);
--> statement-breakpoint
CREATE TABLE "photo_checks" (
	"notice_no" text NOT NULL,
	"photo_id" text NOT NULL,
	"info" jsonb,
	"checked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "photo_checks_notice_no_photo_id_pk" PRIMARY KEY("notice_no","photo_id")
);
--> statement-breakpoint
CREATE TABLE "sync_state" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"directory_revision" integer DEFAULT 0 NOT NULL,
	"last_good" jsonb,
	"failure" jsonb,
	"last_full_day" date,
	"calls_day" date,
	"calls" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wishlist_items" (
	"user_id" text NOT NULL,
	"notice_no" text NOT NULL,
	"added_at" timestamp with time zone NOT NULL,
	CONSTRAINT "wishlist_items_user_id_notice_no_pk" PRIMARY KEY("user_id","notice_no")
);
--> statement-breakpoint
CREATE TABLE "wishlist_receipts" (
	"user_id" text NOT NULL,
	"notice_no" text NOT NULL,
	"device" text NOT NULL,
	"sequence" bigint NOT NULL,
	"refused" boolean NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "wishlist_receipts_user_id_notice_no_device_pk" PRIMARY KEY("user_id","notice_no","device")
);
--> statement-breakpoint
CREATE TABLE "wishlists" (
	"user_id" text PRIMARY KEY NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "social_links" ADD CONSTRAINT "social_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_prefs" ADD CONSTRAINT "alert_prefs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_reminders" ADD CONSTRAINT "notice_reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_linked_notice_no_animals_notice_no_fk" FOREIGN KEY ("linked_notice_no") REFERENCES "public"."animals"("notice_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_checks" ADD CONSTRAINT "photo_checks_notice_no_animals_notice_no_fk" FOREIGN KEY ("notice_no") REFERENCES "public"."animals"("notice_no") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishlist_items" ADD CONSTRAINT "wishlist_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishlist_items" ADD CONSTRAINT "wishlist_items_notice_no_animals_notice_no_fk" FOREIGN KEY ("notice_no") REFERENCES "public"."animals"("notice_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishlist_receipts" ADD CONSTRAINT "wishlist_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishlists" ADD CONSTRAINT "wishlists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "code_requests_by_recipient" ON "code_requests" USING btree ("recipient");--> statement-breakpoint
CREATE INDEX "code_requests_by_client" ON "code_requests" USING btree ("client");--> statement-breakpoint
CREATE INDEX "code_requests_by_time" ON "code_requests" USING btree ("requested_at");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "social_links_by_user" ON "social_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verifications_by_identifier" ON "verifications" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "subscriptions_by_region" ON "subscriptions" USING btree ("region_code");--> statement-breakpoint
CREATE INDEX "animals_by_revision" ON "animals" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "animals_by_shelter" ON "animals" USING btree ("shelter_id","found_date");--> statement-breakpoint
CREATE INDEX "comments_by_post" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_by_author" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "likes_by_user" ON "likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "posts_by_time" ON "posts" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "posts_by_author" ON "posts" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_hidden" ON "posts" USING btree ("id") WHERE "posts"."hidden";--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "uploads_by_post" ON "uploads" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "uploads_by_owner" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "wishlist_items_by_animal" ON "wishlist_items" USING btree ("notice_no");